import type { Phrase } from '../common/language';
import { CHANNEL_TRAITS, type Channel } from './channels';
import { FAILURE_REASONS } from './failures';

export const REPLY_BLOCKS = {
  no_business_number: {
    en: 'Connect a business number before texting.',
    es: 'Conecta un número del negocio antes de enviar mensajes.',
  },
  no_phone: {
    en: 'This person has no phone number. Add one to text them.',
    es: 'Esta persona no tiene teléfono. Añade uno para escribirle.',
  },
  opted_out: FAILURE_REASONS.opted_out,
  read_only: {
    en: 'This channel takes no replies from here.',
    es: 'Este canal no admite respuestas desde aquí.',
  },
  practice_only: {
    en: 'This is a practice contact, so nothing is sent to them on a real line.',
    es: 'Es un contacto de práctica: no se le envía nada por una línea real.',
  },
} satisfies Record<string, Phrase>;

export type ReplyBlock = keyof typeof REPLY_BLOCKS;

/** A number, account or review that a reply can go to. A thread's first target is its default. */
export interface ReplyTarget {
  channel: Channel;
  identityId: string | null;
  /** The review's message. */
  replyToId: string | null;
  phone: string | null;
  sourceName: string | null;
  displayName: string | null;
  /** The review's own page. */
  url: string | null;
  carriesFiles: boolean;
  block: ReplyBlock | null;
}

export type WantedTarget = Pick<ReplyTarget, 'channel'> & Partial<ReplyTarget>;

/**
 * The wanted target if it still exists, else another on its channel, else the default. Words that
 * were meant for one person never fall back to a public review.
 */
export function pickTarget(
  targets: ReplyTarget[],
  wanted: WantedTarget | null,
): ReplyTarget | undefined {
  if (!wanted) return targets[0];
  const onChannel = targets.filter(({ channel }) => channel === wanted.channel);
  return (
    onChannel.find(
      own => own.identityId === wanted.identityId && own.replyToId === (wanted.replyToId ?? null),
    ) ??
    onChannel[0] ??
    targets.find(({ channel }) => !CHANNEL_TRAITS[channel].isPublic)
  );
}
