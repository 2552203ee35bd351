// Cuts the icon font down to the names that appear, quoted, anywhere in the app's source.
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const ICONS = '@react-native-vector-icons/material-design-icons';
const source = new URL('../src/', import.meta.url);
const output = new URL('../.cache/', import.meta.url);

const files = (await readdir(source, { recursive: true })).filter(file => /\.tsx?$/.test(file));
const texts = await Promise.all(files.map(file => readFile(new URL(file, source), 'utf8')));
const quoted = new Set(texts.join('\n').match(/(?<=['"])[a-z0-9-]+(?=['"])/g));
const used = Object.entries(require(`${ICONS}/glyphmaps/MaterialDesignIcons.json`)).filter(
  ([name]) => quoted.has(name),
);

const font = await subsetFont(
  await readFile(require.resolve(`${ICONS}/fonts/MaterialDesignIcons.ttf`)),
  String.fromCodePoint(...used.map(([, codePoint]) => codePoint)),
  { targetFormat: 'woff2' },
);

await mkdir(output, { recursive: true });
await writeFile(new URL('iconGlyphs.json', output), JSON.stringify(Object.fromEntries(used)));
await writeFile(
  new URL('iconFont.json', output),
  JSON.stringify(`data:font/woff2;base64,${font.toString('base64')}`),
);
