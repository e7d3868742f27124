import { readFileSync } from 'node:fs';
import path from 'node:path';

import Papa from 'papaparse';

function readCsvRows<Row>(fileName: string): Row[] {
  const csvText = readFileSync(path.join(__dirname, fileName), 'utf8');
  return Papa.parse<Row>(csvText, { header: true, delimiter: ',', skipEmptyLines: true }).data;
}

export function readSearchQueries() {
  return readCsvRows<{ query: string; expected: string }>('searchQueries.csv');
}

export function readOrderListLines() {
  return readCsvRows<{ line: string; expected: string }>('orderListLines.csv');
}
