interface AliasSource {
  names: Record<string, string | null>;
  aliases: string[];
}

const HAN_CHARACTER = /\p{Script=Han}/u;

/** Imported on first use: the dictionaries would otherwise slow the cold start of every function. */
async function loadConverters() {
  const [{ Converter }, { pinyin }] = await Promise.all([import('opencc-js'), import('pinyin-pro')]);
  return {
    convertToTraditional: Converter({ from: 'cn', to: 'tw' }),
    convertToSimplified: Converter({ from: 'tw', to: 'cn' }),
    // `v` writes ü as it is typed on a pinyin keyboard.
    convertToPinyin: (text: string) => pinyin(text, { toneType: 'none', nonZh: 'consecutive', v: true }),
  };
}

let convertersPromise: ReturnType<typeof loadConverters> | null = null;

/** Returns the traditional, simplified and pinyin forms of the Chinese names and aliases, except those already present. */
export async function generateAliases({ names, aliases }: AliasSource): Promise<string[]> {
  const sourceTexts = [...Object.values(names), ...aliases].filter((text) => text !== null);
  const chineseTexts = sourceTexts.filter((text) => HAN_CHARACTER.test(text));
  if (chineseTexts.length === 0) return [];

  convertersPromise ??= loadConverters();
  const { convertToTraditional, convertToSimplified, convertToPinyin } = await convertersPromise;
  const forms = chineseTexts.flatMap((text) => {
    const simplifiedText = convertToSimplified(text);
    return [simplifiedText, convertToTraditional(simplifiedText), convertToPinyin(simplifiedText)];
  });
  return [...new Set(forms)].filter((form) => !sourceTexts.includes(form));
}
