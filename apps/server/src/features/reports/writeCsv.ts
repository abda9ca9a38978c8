import { stringify } from 'csv-stringify/sync';

import type { Sheet } from './sheet';

const options = {
  escape_formulas: true,
  quoted_string: true,
  record_delimiter: 'windows',
} as const;

export async function writeCsv({ columns, batches }: Sheet): Promise<Buffer[]> {
  // Without the byte-order mark, Excel misreads accents.
  const headings = stringify([columns.map(({ heading }) => heading)], { ...options, bom: true });
  const chunks = [Buffer.from(headings)];
  for await (const rows of batches) chunks.push(Buffer.from(stringify(rows, options)));
  return chunks;
}
