import { LINE_STATES, type LineState } from '@home-care-crm/core/lines/lineState';
import { Refusal } from '../platform/errors';

const REASONS = {
  no_business_number: {
    status: 422,
    en: 'Connect a business number before you call.',
    es: 'Conecta el número del negocio antes de llamar.',
  },
  no_phone: {
    status: 422,
    en: 'This contact has no number that can be called.',
    es: 'Este contacto no tiene un número al que se pueda llamar.',
  },
  emergency_number: {
    status: 422,
    en: "Call emergency numbers from your phone's own dialer, so that responders can find you.",
    es: 'Llama a emergencias desde el marcador de tu teléfono, para que puedan ubicarte.',
  },
  no_sound_in_practice: {
    status: 422,
    en: 'A practice number carries no sound. Connect a real number first.',
    es: 'Un número de práctica no lleva sonido. Conecta antes un número real.',
  },
  nothing_recorded: {
    status: 422,
    en: 'Nothing was heard. Check the microphone and record again.',
    es: 'No se oyó nada. Revisa el micrófono y graba de nuevo.',
  },
  abroad: {
    status: 409,
    en: 'This number is in another country. An admin can allow such calls in Settings.',
    es: 'Este número es de otro país. Un administrador puede permitir esas llamadas en Ajustes.',
  },
  practice_only: {
    status: 409,
    en: 'This is a practice contact, so they cannot be called on a real line.',
    es: 'Es un contacto de práctica, así que no se le puede llamar por una línea real.',
  },
  call_taken: {
    status: 409,
    en: 'Someone has already answered this call.',
    es: 'Alguien ya contestó esta llamada.',
  },
  call_over: { status: 409, en: 'This call has ended.', es: 'Esta llamada ya terminó.' },
  not_your_call: {
    status: 409,
    en: 'Only the person on this call can do that.',
    es: 'Solo quien está en esta llamada puede hacerlo.',
  },
};

export function callRefusal(code: keyof typeof REASONS): Refusal {
  const { status, ...phrase } = REASONS[code];
  return new Refusal(status, code, phrase);
}

export function lineDown(state: LineState = 'unreachable'): Refusal {
  const { en, es } = LINE_STATES[state];
  return new Refusal(state === 'not_set_up' ? 422 : 409, 'line_down', {
    en: `The voice line is down. ${en}`,
    es: `La línea de voz no funciona. ${es}`,
  });
}
