import { extractText } from 'unpdf';

/** Returns the text of each page, with every run of white space as one space. */
export async function readPdfPages(bytes: Buffer): Promise<string[]> {
  const { text: pageTexts } = await extractText(new Uint8Array(bytes));
  return pageTexts.map((pageText) => pageText.replace(/\s+/g, ' '));
}
