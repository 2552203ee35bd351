import type { Phrase } from '@home-care-crm/core/common/language';
import { LIMITS } from '@home-care-crm/core/common/limits';
import { WRONG_ENCODING } from '@home-care-crm/core/imports/files';
import { Refusal } from '../platform/errors';

const HOW_TO_SAVE: Phrase = {
  en: 'In Excel choose Save As, then “CSV UTF-8”.',
  es: 'En Excel elige Guardar como y luego “CSV UTF-8”.',
};

export const notCsv = (): Refusal =>
  new Refusal(422, 'not_csv', {
    en: `This is not a CSV file. ${HOW_TO_SAVE.en}`,
    es: `No es un archivo CSV. ${HOW_TO_SAVE.es}`,
  });

export const wrongEncoding = (line: number): Refusal =>
  new Refusal(422, WRONG_ENCODING, {
    en: `Line ${line} has letters that are not in UTF-8. ${HOW_TO_SAVE.en} Or import it with the encoding windows-1252.`,
    es: `La línea ${line} tiene letras que no están en UTF-8. ${HOW_TO_SAVE.es} O impórtalo con la codificación windows-1252.`,
  });

export const emptyFile = (): Refusal =>
  new Refusal(422, 'empty_file', { en: 'The file is empty.', es: 'El archivo está vacío.' });

export const openQuote = (row: number): Refusal =>
  new Refusal(422, 'not_csv', {
    en: `Row ${row} has a quotation mark that is not closed where its cell ends. Mend it and try again.`,
    es: `La fila ${row} tiene unas comillas que no se cierran donde acaba su celda. Corrígelo y vuelve a intentarlo.`,
  });

export const tooManyRows = (): Refusal =>
  new Refusal(413, 'too_large', {
    en: `The file has more than the limit of ${LIMITS.importRows.toLocaleString('en')} rows. Split it.`,
    es: `El archivo supera el límite de ${LIMITS.importRows.toLocaleString('es')} filas. Divídelo.`,
  });

export const tooManyColumns = (most: number): Refusal =>
  new Refusal(413, 'too_large', {
    en: `The file has more than the limit of ${most} columns.`,
    es: `El archivo supera el límite de ${most} columnas.`,
  });

export const SHIFTED_CELLS: Phrase = {
  en: 'It has more cells than there are columns. Put quotation marks around text that has a comma.',
  es: 'Tiene más celdas que columnas. Pon entre comillas el texto que lleve coma.',
};

export const RUNS_INTO_NEXT_ROWS: Phrase = {
  en: 'It has a quotation mark that is not closed, so it and the next rows run together.',
  es: 'Tiene unas comillas sin cerrar, así que se mezcla con las filas siguientes.',
};
