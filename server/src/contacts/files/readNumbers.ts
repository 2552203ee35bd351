import type { Phrase } from '@home-care-crm/core/common/language';
import { fold } from '@home-care-crm/core/common/words';
import { readPhone } from '@home-care-crm/core/contacts/phone';
import type { PhoneColumn } from './columns';
import { NOTES } from './notes';

/** Best first, for texting. A plain "Phone" comes second. */
const KINDS = [/mobile|cell|movil|celular|iphone/, null, /home/, /other|second|alt/, /work|busin/];
const NOT_FOR_TALKING = /fax|pager/;
const BETWEEN_NUMBERS = /:::|[;\n|]|\s(?:or|o|and|y)\s/;
const AS_DECIMAL = /^(\d+)[.,]0+$/;
const IN_THOUSANDS = /^\d{1,3}(,\d{3})+$/;
const AS_EXPONENT = /^(\d)[.,]?(\d*)e\+?(\d\d?)$/i;
const EXTENSION = /\d\s*,?\s*(x|ext\.?|extension|#)\s*\d+$/i;
const LOCAL_ONLY = /^\D*(\d\D*){7}$/;

/** Undoes a spreadsheet's treating it as a quantity. Null if that cost it digits. */
function asTyped(text: string): string | null {
  if (IN_THOUSANDS.test(text)) return text.replaceAll(',', '');
  const [, first, rest = '', power] = AS_EXPONENT.exec(text) ?? [];
  if (!first) return text.replace(AS_DECIMAL, '$1');
  return rest.length >= Number(power) ? first + rest.slice(0, Number(power)) : null;
}

function readNumber(text: string, country: string, warn: (note: Phrase) => void): string[] {
  const typed = asTyped(text);
  const number = typed && readPhone(typed, country);
  const pieces = text.split(/[,/]/);
  if (pieces.length > 1 && pieces.every(piece => piece.replace(/\D/g, '').length >= 7)) {
    return pieces.flatMap(piece => readNumber(piece.trim(), country, warn));
  }
  if (number) {
    if (EXTENSION.test(text)) warn(NOTES.extension(text));
    return [number];
  }
  if (typed === null) warn(NOTES.rounded(text));
  else warn(LOCAL_ONLY.test(typed) ? NOTES.noAreaCode(text) : NOTES.badPhone(text));
  return [];
}

function rankOf(kind: string): number {
  const rank = KINDS.findIndex(pattern => pattern?.test(kind));
  return rank < 0 ? KINDS.indexOf(null) : rank;
}

/** A row's numbers in E.164, the best one to text first. */
export function readNumbers(
  cells: string[],
  columns: PhoneColumn[],
  country: string,
  warn: (note: Phrase) => void,
): string[] {
  const numbers = columns
    .map(({ place, kind, labelPlace = -1 }) => ({
      text: cells[place] ?? '',
      kind: `${kind} ${fold(cells[labelPlace] ?? '')}`,
    }))
    .filter(({ text, kind }) => text && !NOT_FOR_TALKING.test(kind))
    .sort((a, b) => rankOf(a.kind) - rankOf(b.kind))
    .flatMap(({ text }) => text.normalize('NFKC').split(BETWEEN_NUMBERS))
    .map(piece => piece.replace(/^[\s']+/, '').trim())
    .flatMap(piece => (piece ? readNumber(piece, country, warn) : []));
  return [...new Set(numbers)];
}
