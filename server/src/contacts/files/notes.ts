import type { Phrase } from '@home-care-crm/core/common/language';
import { LIMITS } from '@home-care-crm/core/common/limits';
import { LONGEST_TAG, MOST_NUMBERS, MOST_TAGS } from '@home-care-crm/core/contacts/schemas';

const quoted = (text: string): string => `“${text.length > 60 ? `${text.slice(0, 60)}…` : text}”`;

/** What an import says about a row. */
export const NOTES = {
  noColumns: {
    en: 'No column was recognised as a name, phone or e-mail. Choose the columns, or put headings such as Name and Phone in the first row.',
    es: 'No se reconoció ninguna columna de nombre, teléfono o correo. Elige las columnas o pon títulos como Nombre y Teléfono en la primera fila.',
  },
  nobody: {
    en: 'It has no name, phone number or e-mail address that can be used.',
    es: 'No tiene nombre, teléfono ni correo que se pueda usar.',
  },
  longName: {
    en: `The name is longer than ${LIMITS.nameCharacters} characters.`,
    es: `El nombre tiene más de ${LIMITS.nameCharacters} caracteres.`,
  },
  practice: {
    en: 'It is a practice contact, not a real person.',
    es: 'Es un contacto de práctica, no una persona real.',
  },
  overLimits: {
    en: `Some numbers or tags were left out. A contact has up to ${MOST_NUMBERS} numbers, and ${MOST_TAGS} tags of ${LONGEST_TAG} characters.`,
    es: `Se omitieron números o etiquetas. Un contacto tiene hasta ${MOST_NUMBERS} números y ${MOST_TAGS} etiquetas de ${LONGEST_TAG} caracteres.`,
  },
  staysOptedOut: {
    en: 'They stay opted out of texts. An import never lifts an opt-out.',
    es: 'Sigue sin recibir mensajes de texto. Una importación nunca anula una baja.',
  },
  sameAs: (row: number): Phrase => ({
    en: `It is the same person as row ${row}.`,
    es: `Es la misma persona que la fila ${row}.`,
  }),
  noAreaCode: (typed: string): Phrase => ({
    en: `${quoted(typed)} has no area code, so it was left out.`,
    es: `${quoted(typed)} no tiene código de área, así que se omitió.`,
  }),
  rounded: (typed: string): Phrase => ({
    en: `${quoted(typed)} lost digits in a spreadsheet, so it was left out. Format the column as text.`,
    es: `${quoted(typed)} perdió dígitos en una hoja de cálculo, así que se omitió. Da formato de texto a la columna.`,
  }),
  badPhone: (typed: string): Phrase => ({
    en: `${quoted(typed)} is not a phone number, so it was left out.`,
    es: `${quoted(typed)} no es un teléfono, así que se omitió.`,
  }),
  extension: (typed: string): Phrase => ({
    en: `${quoted(typed)} is kept without its extension.`,
    es: `${quoted(typed)} se guarda sin la extensión.`,
  }),
  badEmail: (typed: string): Phrase => ({
    en: `${quoted(typed)} is not an e-mail address, so it was left out.`,
    es: `${quoted(typed)} no es un correo, así que se omitió.`,
  }),
  spareEmail: (typed: string): Phrase => ({
    en: `${quoted(typed)} was left out, since they have another e-mail address.`,
    es: `${quoted(typed)} se omitió porque ya tiene otro correo.`,
  }),
  keepsType: (name: string): Phrase => ({
    en: `${name} already has another type, which is kept.`,
    es: `${name} ya tiene otro tipo, que se conserva.`,
  }),
  unclearOptOut: (typed: string): Phrase => ({
    en: `${quoted(typed)} is neither yes nor no, so they are opted out of texts to be safe.`,
    es: `${quoted(typed)} no es sí ni no, así que por precaución no recibirá mensajes de texto.`,
  }),
  sharedNumber: (number: string, holder: string): Phrase => ({
    en: `${number} stays with ${holder}. This person is kept without it, and the two are linked.`,
    es: `${number} sigue siendo de ${holder}. Esta persona se guarda sin él y quedan vinculados.`,
  }),
  heldNumber: (number: string, holder: string): Phrase => ({
    en: `${number} stays with ${holder}.`,
    es: `${number} sigue siendo de ${holder}.`,
  }),
  sharedOptOut: (holder: string): Phrase => ({
    en: `${holder} is opted out of texts too, since they share the number.`,
    es: `${holder} tampoco recibirá mensajes de texto, porque comparten el número.`,
  }),
};
