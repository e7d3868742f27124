import { readFileSync } from 'node:fs';

import { create, type Font } from 'fontkit';

export type FontWeight = 'regular' | 'bold';

/** In order of preference. Noto Sans adds Devanagari and the Latin letters that Manrope lacks. */
const FONT_FAMILIES = [
  { packageName: 'manrope', filePrefix: 'Manrope' },
  { packageName: 'noto-sans-sc', filePrefix: 'NotoSansSC' },
  { packageName: 'noto-sans', filePrefix: 'NotoSans' },
  { packageName: 'noto-sans-tamil', filePrefix: 'NotoSansTamil' },
  { packageName: 'noto-sans-arabic', filePrefix: 'NotoSansArabic' },
  { packageName: 'noto-sans-thai', filePrefix: 'NotoSansThai' },
  { packageName: 'noto-sans-bengali', filePrefix: 'NotoSansBengali' },
  { packageName: 'noto-sans-myanmar', filePrefix: 'NotoSansMyanmar' },
  { packageName: 'noto-sans-kr', filePrefix: 'NotoSansKR' },
] as const;

const STYLE_NAMES: Record<FontWeight, string> = { regular: '400Regular', bold: '700Bold' };
const MISSING_GLYPH = '□';

export interface LoadedFont {
  bytes: Buffer;
  codePoints: Set<number>;
}

export interface FontRun {
  text: string;
  font: LoadedFont;
}

const fontByModulePath = new Map<string, LoadedFont>();
const graphemeSegmenter = new Intl.Segmenter('en', { granularity: 'grapheme' });

/** Reads a font on first use. The packages stay outside the bundle, so Node resolves them at run time. */
function loadFont(
  { packageName, filePrefix }: (typeof FONT_FAMILIES)[number],
  weight: FontWeight,
): LoadedFont {
  const styleName = STYLE_NAMES[weight];
  const modulePath = `@expo-google-fonts/${packageName}/${styleName}/${filePrefix}_${styleName}.ttf`;
  const cachedFont = fontByModulePath.get(modulePath);
  if (cachedFont) return cachedFont;

  const bytes = readFileSync(require.resolve(modulePath));
  const font = { bytes, codePoints: new Set((create(bytes) as Font).characterSet) };
  fontByModulePath.set(modulePath, font);
  return font;
}

function canDrawText(font: LoadedFont, text: string): boolean {
  return Array.from(text).every((character) => font.codePoints.has(character.codePointAt(0) ?? 0));
}

function chooseFont(grapheme: string, weight: FontWeight): FontRun {
  for (const family of FONT_FAMILIES) {
    const font = loadFont(family, weight);
    if (canDrawText(font, grapheme)) return { text: grapheme, font };
  }
  return chooseFont(MISSING_GLYPH, weight);
}

export function splitGraphemes(text: string): string[] {
  return Array.from(graphemeSegmenter.segment(text), ({ segment }) => segment);
}

/** Splits `text` into runs that one font can draw, because PDFKit has no font fallback. */
export function splitFontRuns(text: string, weight: FontWeight): FontRun[] {
  const preferredFont = loadFont(FONT_FAMILIES[0], weight);
  if (canDrawText(preferredFont, text)) return [{ text, font: preferredFont }];

  const graphemeRuns = splitGraphemes(text).map((grapheme) => chooseFont(grapheme, weight));
  const runs: FontRun[] = [];
  for (const [index, graphemeRun] of graphemeRuns.entries()) {
    const lastRun = runs.at(-1);
    // A space between two Jawi words must stay in their run, which is laid out right to left as a whole.
    const isInnerSpace = graphemeRun.text === ' ' && graphemeRuns[index + 1]?.font === lastRun?.font;
    if (lastRun && (isInnerSpace || lastRun.font === graphemeRun.font)) lastRun.text += graphemeRun.text;
    else runs.push({ ...graphemeRun });
  }
  return runs;
}
