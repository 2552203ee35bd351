import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Changes when any of the files is edited, added, renamed or removed. */
export function fingerprint(folder: string, files: string[]): string {
  const hash = createHash('sha1');
  for (const file of files.toSorted()) hash.update(file).update(readFileSync(join(folder, file)));
  return hash.digest('hex');
}
