import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Reporter, TestCase, TestResult } from '@playwright/test/reporter';
import escapeHtml from 'escape-html';
import sharp from 'sharp';

export const CAPTURE_ANNOTATION_TYPE = 'capture';

const COLUMN_COUNT = 5;
const CAPTURES_PER_SHEET = 10;
const CAPTURE_WIDTH = 380;
const LABEL_HEIGHT = 28;
const BACKGROUND_COLOR = '#c8c8c8';

function renderLabelledCapture(capturePath: string): Promise<Buffer> {
  const label = `<svg width="${CAPTURE_WIDTH}" height="${LABEL_HEIGHT}">
    <text y="20" font-family="sans-serif" font-size="16">${escapeHtml(path.basename(capturePath, '.png'))}</text>
  </svg>`;
  return sharp(capturePath)
    .resize(CAPTURE_WIDTH)
    .extend({ top: LABEL_HEIGHT, background: BACKGROUND_COLOR })
    .composite([{ input: Buffer.from(label), gravity: 'north' }])
    .toBuffer();
}

async function writeSheet(capturePaths: string[], sheetPath: string): Promise<void> {
  const tiles = await Promise.all(capturePaths.map(renderLabelledCapture));
  const join = { across: Math.min(COLUMN_COUNT, tiles.length), shim: 12, background: BACKGROUND_COLOR };
  // sharp joins two images or more.
  await (tiles.length > 1 ? sharp(tiles, { join }) : sharp(tiles[0])).toFile(sheetPath);
}

/** Writes `screenshots/AREA/VARIANT-sheet-N.png` from the captures of this run, in the order taken. */
export default class ContactSheetReporter implements Reporter {
  private readonly capturePathsByDirectory = new Map<string, string[]>();

  onTestEnd(_test: TestCase, result: TestResult): void {
    for (const { type, description: capturePath } of result.annotations) {
      if (type !== CAPTURE_ANNOTATION_TYPE || !capturePath) continue;
      const directory = path.dirname(capturePath);
      const capturePaths = this.capturePathsByDirectory.get(directory) ?? [];
      this.capturePathsByDirectory.set(directory, [...capturePaths, capturePath]);
    }
  }

  async onEnd(): Promise<void> {
    for (const [directory, capturePaths] of this.capturePathsByDirectory) {
      const sheetPathPrefix = `${directory}-sheet-`;
      for (const fileName of await readdir(path.dirname(directory))) {
        const filePath = path.join(path.dirname(directory), fileName);
        if (filePath.startsWith(sheetPathPrefix)) await rm(filePath);
      }
      for (let startIndex = 0; startIndex < capturePaths.length; startIndex += CAPTURES_PER_SHEET) {
        const sheetPath = `${sheetPathPrefix}${startIndex / CAPTURES_PER_SHEET + 1}.png`;
        await writeSheet(capturePaths.slice(startIndex, startIndex + CAPTURES_PER_SHEET), sheetPath);
        console.log(`Contact sheet: ${sheetPath}`);
      }
    }
  }

  printsToStdio(): boolean {
    return false;
  }
}
