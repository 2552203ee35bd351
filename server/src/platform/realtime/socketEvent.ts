import type { Socket } from 'socket.io';
import type { Schema } from 'yup';
import type { Actor, Context } from '../context';

export interface StaffConnection {
  ctx: Context;
  actor: Actor;
  socket: Socket;
}

/** Something a signed-in client may emit. If it asks for an acknowledgement, it gets the result. */
export interface SocketEvent<Payload = unknown> {
  name: string;
  payload: Schema<Payload>;
  handle(connection: StaffConnection, payload: Payload): Promise<unknown> | void;
}

export const socketEvent = <Payload>(event: SocketEvent<Payload>): SocketEvent => event;
