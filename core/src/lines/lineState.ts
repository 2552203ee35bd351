import type { Phrase } from '../common/language';

export type LineKind = 'text' | 'voice';

export const LINE_STATES = {
  up: { en: 'Connected to the carrier.', es: 'Conectada con el operador.' },
  not_set_up: {
    en: 'No carrier is set up for it. Ask whoever runs your server.',
    es: 'No tiene un operador configurado. Consulta a quien administra tu servidor.',
  },
  connecting: { en: 'Connecting to the carrier.', es: 'Conectando con el operador.' },
  unreachable: {
    en: 'The carrier cannot be reached. The server keeps trying.',
    es: 'No se puede contactar con el operador. El servidor sigue intentándolo.',
  },
  wrong_password: {
    en: "The carrier refused the account's name or password.",
    es: 'El operador rechazó el nombre o la contraseña de la cuenta.',
  },
  refused: {
    en: 'The carrier refused the connection. Ask them whether the account is active.',
    es: 'El operador rechazó la conexión. Pregúntale si la cuenta está activa.',
  },
  bad_certificate: {
    en: "The carrier's security certificate is not trusted.",
    es: 'El certificado de seguridad del operador no es de confianza.',
  },
} satisfies Record<string, Phrase>;

export type LineState = keyof typeof LINE_STATES;

/** Null where the business has no number yet. A practice number's lines are always up. */
export type LineStates = Record<LineKind, LineState | null>;
