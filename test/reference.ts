import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'csv-parse/sync';

export function referencePath(name) {
  const folder = process.env.REFERENCE_DIR;
  if (!folder) throw new Error('Set REFERENCE_DIR to the folder that holds the official data.');
  return join(folder, name);
}

/** The rows of a reference CSV file, keyed by its header. */
export function referenceRows(name, encoding = 'utf-8') {
  const text = new TextDecoder(encoding).decode(readFileSync(referencePath(name)));
  return parse(text, { columns: true, skip_empty_lines: true });
}
