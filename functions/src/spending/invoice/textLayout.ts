import { type FontWeight, splitFontRuns, splitGraphemes } from './fonts';

export interface TextStyle {
  size: number;
  lineHeight: number;
  weight: FontWeight;
  color: string;
}

export interface Paragraph {
  text: string;
  style: TextStyle;
}

/** Paragraphs stacked in one column. */
export interface Cell {
  x: number;
  width: number;
  align?: 'right';
  paragraphs: Paragraph[];
}

/** Content that has been measured, so that the caller can choose its page before drawing it. */
export interface Block {
  height: number;
  draw(top: number): void;
}

/** The distance from the middle of a line down to its baseline, as a fraction of the font size. */
const BASELINE_OFFSET_RATIO = 0.36;

/** After a space, and after Chinese text unless punctuation or a space follows. */
const LINE_BREAK_OPPORTUNITY = /(?<= )|(?<=[\p{Script=Han}，、。])(?![\p{Punctuation} ])/u;

/**
 * Tabular figures line up the decimal points of a column. Contextual alternates change no digit, yet take over
 * half of the shaping time. PDFKit accepts this object form, which its typings omit.
 */
const AMOUNT_FEATURES = { tnum: true, calt: false } as unknown as PDFKit.Mixins.OpenTypeFeatures[];

function getShapingOptions(text: string): PDFKit.Mixins.TextOptions {
  if (/^[\d,]+\.\d+$/.test(text)) return { features: AMOUNT_FEATURES };
  // Without `features`, PDFKit shapes each word alone and puts right-to-left words in the wrong order.
  return /\p{Script=Arabic}/u.test(text) ? { features: [] } : {};
}

/** Drops emoji and invisible characters, which no font here draws, and turns line breaks into spaces. */
function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\p{Emoji_Presentation}|\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/[\s\p{Control}]+/gu, ' ')
    .trim();
}

function measureLine(document: PDFKit.PDFDocument, text: string, style: TextStyle) {
  const runs = splitFontRuns(text, style.weight).map((run) => ({
    ...run,
    width: document.font(run.font.bytes, style.size).widthOfString(run.text, getShapingOptions(run.text)),
  }));
  return { runs, style, width: runs.reduce((totalWidth, { width }) => totalWidth + width, 0) };
}

function wrapParagraph(document: PDFKit.PDFDocument, { text, style }: Paragraph, maxWidth: number) {
  const measure = (lineText: string) => measureLine(document, lineText.trim(), style);
  const normalizedText = normalizeText(text);
  if (normalizedText === '') return [];
  const singleLine = measure(normalizedText);
  if (singleLine.width <= maxWidth) return [singleLine];

  const fitsOnLine = (lineText: string) => measure(lineText).width <= maxWidth;
  const tokens = normalizedText
    .split(LINE_BREAK_OPPORTUNITY)
    .flatMap((word) => (fitsOnLine(word) ? word : splitGraphemes(word)));
  const lineTexts: string[] = [];
  for (const token of tokens) {
    const lastLineText = lineTexts.pop() ?? '';
    lineTexts.push(...(fitsOnLine(lastLineText + token) ? [lastLineText + token] : [lastLineText, token]));
  }
  return lineTexts.map(measure);
}

function layOutCell(document: PDFKit.PDFDocument, cell: Cell): Block {
  const lines = cell.paragraphs.flatMap((paragraph) => wrapParagraph(document, paragraph, cell.width));

  function draw(top: number): void {
    let lineTop = top;
    for (const { runs, style, width } of lines) {
      const baselineY = lineTop + style.lineHeight / 2 + style.size * BASELINE_OFFSET_RATIO;
      let runX = cell.align === 'right' ? cell.x + cell.width - width : cell.x;
      document.fillColor(style.color);
      for (const run of runs) {
        document.font(run.font.bytes, style.size);
        document.text(run.text, runX, baselineY, {
          ...getShapingOptions(run.text),
          lineBreak: false,
          baseline: 'alphabetic',
        });
        runX += run.width;
      }
      lineTop += style.lineHeight;
    }
  }

  return { height: lines.reduce((height, { style }) => height + style.lineHeight, 0), draw };
}

/** Lays out `cells` side by side. Text wraps inside its cell, and is never cut. */
export function layOutRow(document: PDFKit.PDFDocument, cells: Cell[], verticalPadding = 0): Block {
  const blocks = cells.map((cell) => layOutCell(document, cell));
  return {
    height: Math.max(...blocks.map(({ height }) => height)) + 2 * verticalPadding,
    draw: (top) => blocks.forEach((block) => block.draw(top + verticalPadding)),
  };
}

export function stackBlocks(blocks: Block[], gap = 0): Block {
  return {
    height: blocks.reduce((height, block) => height + block.height + gap, -gap),
    draw(top) {
      let blockTop = top;
      for (const block of blocks) {
        block.draw(blockTop);
        blockTop += block.height + gap;
      }
    },
  };
}
