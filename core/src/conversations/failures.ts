import type { Phrase } from '../common/language';

export const FAILURE_REASONS = {
  opted_out: {
    en: 'This person has opted out of texts.',
    es: 'Esta persona pidió no recibir mensajes de texto.',
  },
  maybe_sent: {
    en: 'This may have been sent. Check with them before you retry.',
    es: 'Puede que se haya enviado. Confírmalo antes de reintentar.',
  },
  cannot_receive: {
    en: "This number can't receive texts.",
    es: 'Este número no puede recibir mensajes de texto.',
  },
  unreachable: {
    en: 'Their phone could not be reached.',
    es: 'No se pudo contactar con su teléfono.',
  },
  refused: {
    en: 'The carrier or site refused it.',
    es: 'El operador o el sitio lo rechazó.',
  },
  line_unavailable: {
    en: 'The line that carries it is not available.',
    es: 'La línea que lo envía no está disponible.',
  },
  number_changed: {
    en: 'Their number changed before it left.',
    es: 'Su número cambió antes del envío.',
  },
  stopped: { en: 'It was stopped before it left.', es: 'Se detuvo antes del envío.' },
} satisfies Record<string, Phrase>;

export type FailureCode = keyof typeof FAILURE_REASONS;
