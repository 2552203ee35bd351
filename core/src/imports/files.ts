import { object, string } from 'yup';

/** A file with a byte-order mark says its own encoding, whatever is asked for. */
const FILE_ENCODINGS = ['utf-8', 'windows-1252'] as const;
export type FileEncoding = (typeof FILE_ENCODINGS)[number];

/** The code of the refusal that choosing another encoding can mend. */
export const WRONG_ENCODING = 'wrong_encoding';

export const fileQuerySchema = object({
  encoding: string().oneOf(FILE_ENCODINGS).default('utf-8'),
});

/** `row` counts as a spreadsheet does, from 1 at the top of the file. */
export interface RowNote {
  row: number;
  message: string;
}
