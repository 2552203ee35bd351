import type { LoggedCall } from '@home-care-crm/core/calls/types';
import { createListeners } from '../listeners';
import { openAudioLink, type AudioLink } from './audioLink';
import { isMicrophoneBlocked } from './microphone';

/** This device's part in a call. It holds live sound, so it is neither in the store nor kept. */
export interface Handset {
  connecting: boolean;
  /** The call that was placed or answered here, as it was then. */
  call: LoggedCall | null;
  muted: boolean;
  /** The call's screen is open, rather than folded away. */
  inView: boolean;
  needsMicrophone: boolean;
}

const IDLE: Handset = {
  connecting: false,
  call: null,
  muted: false,
  inView: false,
  needsMicrophone: false,
};

let handset = IDLE;
let link: AudioLink | null = null;

export const handsetListeners = createListeners<[]>();
export const currentHandset = (): Handset => handset;

function change(changes: Partial<Handset>): void {
  handset = { ...handset, ...changes };
  handsetListeners.notify();
}

export const showCall = (inView: boolean): void => change({ inView });
export const showMicrophoneHelp = (needsMicrophone: boolean): void => change({ needsMicrophone });

export function setMuted(muted: boolean): void {
  link?.setMuted(muted);
  change({ muted });
}

export function putDown(): void {
  link?.close();
  link = null;
  change(IDLE);
}

/**
 * Places or answers a call through `start`, but only once sound flows, so that a contact is never
 * connected to silence. A practice call has no sound and does not ask for the microphone.
 */
export async function pickUp(practice: boolean, start: () => Promise<LoggedCall>): Promise<void> {
  if (handset.connecting) return;
  if (handset.call) return showCall(true);
  change({ connecting: true });
  try {
    link = practice ? null : await openAudioLink();
    const isDenied = practice ? await isMicrophoneBlocked() : link === null;
    if (isDenied) change({ ...IDLE, needsMicrophone: true });
    else change({ ...IDLE, call: await start(), inView: true });
  } catch (error) {
    putDown();
    throw error;
  }
}
