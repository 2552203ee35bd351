import { pipeline } from 'node:stream/promises';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import type { Phrase } from '@home-care-crm/core/common/language';
import { LIMITS } from '@home-care-crm/core/common/limits';
import type { FileEncoding } from '@home-care-crm/core/imports/files';
import { CsvError, parse } from 'csv-parse';
import { columnKey, readCell } from './cells';
import { csvOptions, findHeader, type KnowsColumn } from './findHeader';
import {
  emptyFile,
  notCsv,
  openQuote,
  RUNS_INTO_NEXT_ROWS,
  SHIFTED_CELLS,
  tooManyColumns,
  tooManyRows,
  wrongEncoding,
} from './refusals';

const BYTES_PER_TURN = 16 * 1024;
const MOST_COLUMNS = 500;
/** Excel can leave bare separators down to its last row. */
const MOST_ROWS_WITH_BLANKS = 2 ** 20;
/** What the parser makes of an opening quotation mark that its own row never closes. */
const RUNS_ON = /^"[^"\n]*\n/;
const TOTALS = /^(grand |sub)?total(s|es)?:?$/i;

export interface TableRow {
  /** As a spreadsheet numbers it. */
  row: number;
  /** Trimmed. There may be fewer than there are columns. */
  cells: string[];
  /** Why its cells cannot be trusted to lie under their headings. */
  problem?: Phrase;
}

export interface Table {
  header: TableRow;
  /** The `columnKey` of each heading. */
  keys: string[];
  /** Without blank rows, repeats of the header and a closing row of totals. */
  rows: TableRow[];
}

interface TableOptions {
  encoding: FileEncoding;
  knowsColumn: KnowsColumn;
}

function decode(bytes: Buffer, encoding: FileEncoding): string {
  const text = legacyHookDecode(bytes, encoding);
  if (text.slice(0, 10).includes('\0') || text.startsWith('%PDF')) throw notCsv();
  const lost = text.indexOf('\ufffd');
  if (lost >= 0) throw wrongEncoding(text.slice(0, lost).split(/\r\n?|\n/).length);
  return text;
}

async function* inTurns(text: string): AsyncGenerator<Buffer> {
  const bytes = Buffer.from(text);
  for (let start = 0; start < bytes.length; start += BYTES_PER_TURN) {
    await nextTurn();
    yield bytes.subarray(start, start + BYTES_PER_TURN);
  }
}

async function readFilledRows(text: string, separator: string, from: number): Promise<TableRow[]> {
  const rows: TableRow[] = [];
  let row = 0;
  const options = { ...csvOptions(separator), ignore_last_delimiters: MOST_COLUMNS + 1 };
  const parser = parse(options).on('data', (raw: string[]) => {
    if (++row < from) return;
    if (raw.length > MOST_COLUMNS) return void parser.destroy(tooManyColumns(MOST_COLUMNS));
    const cells = raw.map(readCell);
    cells.length = cells.findLastIndex(Boolean) + 1;
    if (cells.length > 0) rows.push({ row, cells });
    if (rows.length > LIMITS.importRows + 1 || row > MOST_ROWS_WITH_BLANKS) {
      parser.destroy(tooManyRows());
    }
  });
  await pipeline(inTurns(text), parser).catch((error: unknown) => {
    throw error instanceof CsvError ? openQuote(parser.info.records + 1) : error;
  });
  return rows;
}

/** Reads a spreadsheet's export, giving other requests their turn. Refuses what it cannot read. */
export async function readTable(bytes: Buffer, options: TableOptions): Promise<Table> {
  const text = decode(bytes, options.encoding);
  const place = findHeader(text, options.knowsColumn);
  const [header, ...below] = await readFilledRows(text, place?.separator ?? ',', place?.row ?? 1);
  if (!header) throw emptyFile();

  if (TOTALS.test(below.at(-1)?.cells.find(Boolean) ?? '')) below.pop();
  const rows = below.filter(({ cells }) => header.cells.some((name, at) => cells[at] !== name));
  for (const row of rows) {
    if (row.cells.length > header.cells.length) row.problem = SHIFTED_CELLS;
    if (row.cells.some(cell => RUNS_ON.test(cell))) row.problem = RUNS_INTO_NEXT_ROWS;
  }
  return { header, keys: header.cells.map(columnKey), rows };
}
