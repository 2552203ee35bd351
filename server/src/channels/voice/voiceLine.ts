import type { CallFailure } from '@home-care-crm/core/calls/types';

/** Telephone sound: 8,000 G.711 µ-law bytes a second. */
export type Sound = Uint8Array;

export interface CallToPlace {
  callId: string;
  userId: string;
  from: string;
  to: string;
}

/**
 * What carries a business number's calls. It moves signalling and sound and decides nothing: who
 * may answer and when a call is missed are settled before it is told.
 */
export interface VoiceLine {
  /** Resolves to why the call could not start, or to null. */
  dial(call: CallToPlace): Promise<CallFailure | null>;
  /** Resolves to false if the caller could not be connected. */
  answer(callId: string, userId: string): Promise<boolean>;
  press(callId: string, key: string): Promise<void>;
  /** Nobody took the call: the caller hears the greeting, if there is one, or is turned away. */
  release(callId: string, businessId: string): Promise<void>;
  hangUp(callId: string): Promise<void>;
}

/** A line with real sound. An app connects first, and is joined to that person's next call. */
export interface TrunkLine extends VoiceLine {
  connectApp(userId: string, offer: string): Promise<{ answer: string } | 'bad_offer' | 'down'>;
  startGreeting(userId: string): Promise<void>;
  /** Stores what was said since `startGreeting`. Resolves to false if nothing was. */
  finishGreeting(userId: string, businessId: string): Promise<boolean>;
}

export interface IncomingCall {
  /** Null when the caller withholds their number. */
  from: string | null;
  /** The numbers that it may be meant for, as the carrier spells them, likeliest first. */
  dialled: string[];
}

/** How a real line reports what happens on it. */
export interface LineListener {
  /** Resolves to the id of the stored call, or null if the number is no business's. */
  ringing(call: IncomingCall): Promise<string | null>;
  answered(callId: string): Promise<void>;
  ended(callId: string, failure: CallFailure | null): Promise<void>;
  voicemail(callId: string, wav: Buffer, seconds: number): Promise<void>;
}
