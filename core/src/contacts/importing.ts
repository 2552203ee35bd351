import { array, boolean, string, type InferType } from 'yup';
import { idField } from '../common/fields';
import { fileQuerySchema, type RowNote } from '../imports/files';
import { CONTACT_TYPES } from './types';

export const COLUMN_USES = [
  'name',
  'firstName',
  'lastName',
  'company',
  'mobile',
  'phone',
  'phoneLabel',
  'email',
  'type',
  'tags',
  'optOut',
  'optIn',
  'language',
  'id',
  'practice',
  'ignore',
] as const;
export type ColumnUse = (typeof COLUMN_USES)[number];

export const importQuerySchema = fileQuerySchema.shape({
  dryRun: boolean().default(false),
  /** The use of each column in turn, with commas between. By default the headings decide. */
  columns: array(string().oneOf(COLUMN_USES).required())
    .transform((uses: unknown, typed: unknown) =>
      typeof typed === 'string' ? typed.split(',') : uses,
    )
    .max(500),
  /** For rows that do not say. */
  type: string().oneOf(CONTACT_TYPES).default('other'),
  /** Comes back in `import:progress`. */
  importId: idField(),
});
export type ImportQuery = InferType<typeof importQuerySchema>;

export interface ImportColumn {
  heading: string;
  /** Its first value. */
  example: string;
  use: ColumnUse;
}

export interface ImportedPerson {
  row: number;
  outcome: 'created' | 'updated';
  name: string;
  phone: string | null;
  email: string | null;
}

export interface ImportResult {
  created: number;
  updated: number;
  /** Rows about contacts who already have all that the row says. */
  unchanged: number;
  skipped: RowNote[];
  warnings: RowNote[];
  columns: ImportColumn[];
  /** The first few who are added or updated. */
  people: ImportedPerson[];
}

export interface ImportProgress {
  importId: string;
  done: number;
  total: number;
}

export function namesPeople(uses: ColumnUse[]): boolean {
  const naming: ColumnUse[] = ['name', 'firstName', 'lastName', 'mobile', 'phone', 'email'];
  return uses.some(use => naming.includes(use));
}
