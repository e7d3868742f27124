import { z } from 'zod';

export const LOCALES = ['en', 'zh', 'ms'] as const;
export const localeSchema = z.enum(LOCALES);
export type Locale = z.infer<typeof localeSchema>;

export const localizedTextSchema = z.partialRecord(localeSchema, z.string());
export type LocalizedText = z.infer<typeof localizedTextSchema>;

/** Falls back to English, then to any language that has text. */
export function getLocalizedText(text: LocalizedText, locale: Locale): string {
  return text[locale] || text.en || text.ms || text.zh || '';
}
