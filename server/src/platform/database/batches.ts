/** Few enough rows of any table for one statement's parameters. */
const ROWS_PER_STATEMENT = 250;

export function* inBatches<Item>(items: Item[], size = ROWS_PER_STATEMENT): Generator<Item[]> {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}
