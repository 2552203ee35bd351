import type { AlertKind } from '@home-care-crm/core/alerts/preferences';
import type { PushPayload } from '@home-care-crm/core/alerts/types';
import type { Language, Phrase } from '@home-care-crm/core/common/language';
import { createHash } from 'node:crypto';
import { DAY, MINUTE, SECOND } from '../../platform/clock';

export interface PushMessage {
  payload: PushPayload;
  /** How long a push service should keep it for a device that is switched off. */
  lifetimeSec: number;
}

/** `gone`: the address is dead and should be forgotten. `busy`: worth another try. */
export type PushResult = 'accepted' | 'gone' | 'busy' | 'refused';

export interface AlertSubject {
  kind: AlertKind;
  threadId: string | null;
}

interface AlertForm {
  title: Phrase;
  /** Within a thread, an alert replaces the last one of its group. */
  group: string;
  lifetimeMs: number;
}

/** A locked screen can be read by anyone, so these words are all that an alert ever says. */
const FORMS: Record<AlertKind, AlertForm> = {
  message: { title: { en: 'New message', es: 'Mensaje nuevo' }, group: 'message', lifetimeMs: DAY },
  missedCall: {
    title: { en: 'Missed call', es: 'Llamada perdida' },
    group: 'call',
    lifetimeMs: DAY,
  },
  ringingCall: {
    title: { en: 'Incoming call', es: 'Llamada entrante' },
    group: 'call',
    lifetimeMs: 25 * SECOND,
  },
  mention: {
    title: { en: 'A colleague mentioned you', es: 'Un colega te mencionó' },
    group: 'mention',
    lifetimeMs: DAY,
  },
  failedReply: {
    title: { en: 'Your reply did not go through', es: 'Tu respuesta no se entregó' },
    group: 'failure',
    lifetimeMs: DAY,
  },
  test: {
    title: { en: 'Alerts are working', es: 'Las alertas funcionan' },
    group: 'test',
    lifetimeMs: 5 * MINUTE,
  },
};
const OPEN_THREAD: Phrase = { en: 'Open the conversation.', es: 'Abre la conversación.' };
const TEST_BODY: Phrase = { en: 'This is your test.', es: 'Esta es tu prueba.' };

/** Android wants a positive 32-bit number. */
export function alertId({ kind, threadId }: AlertSubject): number {
  const digest = createHash('sha256').update(`${FORMS[kind].group}:${threadId}`).digest();
  return digest.readUInt32BE() >>> 1;
}

export function composePush(alert: AlertSubject, language: Language, ageMs = 0): PushMessage {
  const { kind, threadId } = alert;
  return {
    payload: {
      id: alertId(alert),
      title: FORMS[kind].title[language],
      body: (threadId ? OPEN_THREAD : TEST_BODY)[language],
      url: `homecarecrm://app/${threadId ? `threads/${threadId}` : 'inbox'}`,
      threadId,
    },
    lifetimeSec: Math.ceil((FORMS[kind].lifetimeMs - ageMs) / SECOND),
  };
}

/** Web Push and APNs agree on what these statuses mean. */
export function resultOfStatus(status: number): PushResult {
  if (status < 300) return 'accepted';
  if (status === 410) return 'gone';
  return status === 429 || status >= 500 ? 'busy' : 'refused';
}
