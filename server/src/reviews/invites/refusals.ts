import type { Language, Phrase } from '@home-care-crm/core/common/language';
import { LIMITS } from '@home-care-crm/core/common/limits';
import { DAYS_BETWEEN_INVITES, type Obstacle } from '@home-care-crm/core/reviews/invites';
import { badInput, Refusal } from '../../platform/errors';

const PLAIN_OBSTACLES = {
  opted_out: { en: 'has opted out of texts', es: 'pidió no recibir mensajes de texto' },
  no_phone: { en: 'has no phone number', es: 'no tiene número de teléfono' },
  paused: { en: 'is paused for invitations', es: 'tiene las invitaciones en pausa' },
  practice_contact: { en: 'is a practice contact', es: 'es un contacto de práctica' },
  already_queued: {
    en: `already has an invitation on its way, and the limit is one in ${DAYS_BETWEEN_INVITES} days`,
    es: `ya tiene una invitación en camino, y solo puede recibir una cada ${DAYS_BETWEEN_INVITES} días`,
  },
} satisfies Record<string, Phrase>;

// A request may skip a thousand people, and making a formatter is slow.
const formatters = new Map<string, Intl.DateTimeFormat>();

function writeTime(time: string, language: Language, timeZone: string): string {
  const key = `${language} ${timeZone}`;
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat(`${language}-US`, {
      dateStyle: 'medium',
      timeStyle: 'short',
      timeZone,
    });
  formatters.set(key, formatter);
  return formatter.format(Date.parse(time));
}

export function explain(name: string, obstacle: Obstacle, timeZone: string): Phrase {
  if (obstacle.reason !== 'asked_recently') {
    const { en, es } = PLAIN_OBSTACLES[obstacle.reason];
    return { en: `${name} ${en}.`, es: `${name} ${es}.` };
  }
  const again = (language: Language): string => writeTime(obstacle.againAt, language, timeZone);
  return {
    en: `${name} was already asked in the last ${DAYS_BETWEEN_INVITES} days. Ask again from ${again('en')}.`,
    es: `${name} ya recibió una invitación en los últimos ${DAYS_BETWEEN_INVITES} días. Podrás repetirla desde el ${again('es')}`,
  };
}

export const noReviewLink = (): Refusal =>
  new Refusal(422, 'no_review_link', {
    en: 'There is no review link yet. An admin can add it in Settings.',
    es: 'Aún no hay enlace de reseñas. Un administrador puede añadirlo en Ajustes.',
  });

export const tooLongFor = (name: string): Refusal =>
  badInput({
    template: {
      en: `Filled in for ${name}, the text is over ${LIMITS.textCharacters} characters.`,
      es: `Al rellenarlo para ${name}, el texto supera los ${LIMITS.textCharacters} caracteres.`,
    },
  });

export function allSkipped(first: Phrase, count: number): Refusal {
  const several = {
    en: `None of these ${count} people can be asked now. ${first.en}`,
    es: `Ahora no se puede invitar a ninguna de estas ${count} personas. ${first.es}`,
  };
  return new Refusal(409, 'all_skipped', count === 1 ? first : several);
}
