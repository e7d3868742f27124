import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { parsePriceSheet } from '../functions/src/priceSheet/import/parsePriceSheet';
import { buildSeedProducts } from './seed/seedProducts';

/** Prints what importing `filePath` into the seed catalog would read. */
async function previewPriceSheet(filePath: string | undefined): Promise<void> {
  if (!filePath) throw new Error('Usage: npm run -s preview-price-sheet -- FILE');
  // npm runs scripts in the project root and puts the caller's directory in INIT_CWD.
  const bytes = await readFile(path.resolve(process.env.INIT_CWD ?? '.', filePath));
  const products = (await buildSeedProducts()).filter((product) => product.active);

  const result = await parsePriceSheet(bytes, products);
  const { changes, errors } = result.kind === 'ok' ? result : { changes: [], errors: [result] };
  const output = { changes, errors: errors.map(({ rowNumber, errorCode }) => ({ rowNumber, errorCode })) };
  console.log(JSON.stringify(output, null, 2));
}

previewPriceSheet(process.argv[2]).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
