import { wordsOf } from '@home-care-crm/core/common/words';

const RUNS_AS_FORMULA = /^'*[=+\-@＝＋－＠]/;
/** How spreadsheets are made to keep a number's digits: `="02134"`. */
const KEPT_AS_TEXT = /^="([^"]*)"$/;
const PLAIN = /^[\w(][ -~]*$/;

/** A spreadsheet shows a cell that opens with an apostrophe as text. `readCell` takes it off. */
export const guardCell = (text: string): string => (RUNS_AS_FORMULA.test(text) ? `'${text}` : text);

export function readCell(raw: string): string {
  if (raw === '' || PLAIN.test(raw)) return raw.trimEnd();
  const text = raw
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\P{Cc}\n\t]|[\u200b\ufeff\u202a-\u202e]/gu, '')
    .replace(/[\u00a0\u202f]/g, ' ')
    .trim();
  if (text.startsWith("'") && RUNS_AS_FORMULA.test(text)) return text.slice(1);
  return text.replace(KEPT_AS_TEXT, '$1');
}

/** "E-mail Address", "email_address" and "EmailAddress" are all "emailaddress". */
export const columnKey = (heading: string): string => wordsOf(heading.slice(0, 200)).join('');
