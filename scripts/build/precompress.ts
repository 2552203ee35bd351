import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { glob } from 'tinyglobby';

const COMPRESSORS = { br: promisify(brotliCompress), gz: promisify(gzip) };

/** Browsers ask for brotli only over HTTPS and on localhost, so gzip is kept too. */
export async function precompress(folder: string): Promise<void> {
  const files = await glob('**/*.{js,css,html,svg,ttf}', { cwd: folder, absolute: true });
  await Promise.all(
    files.flatMap(file =>
      Object.entries(COMPRESSORS).map(async ([suffix, compress]) => {
        await writeFile(`${file}.${suffix}`, await compress(await readFile(file)));
      }),
    ),
  );
}
