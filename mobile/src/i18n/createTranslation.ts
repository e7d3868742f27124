import { getLocalizedText, type Locale, type LocalizedText } from '@petik/domain';
import { createDateFormatters } from './dateFormatters';
import { createErrorFormatters } from './errorFormatters';
import { createNumberFormatters } from './numberFormatters';
import { createTranslate } from './translator';

export function createTranslation(locale: Locale) {
  const t = createTranslate(locale);

  return {
    locale,
    t,
    localizeText: (text: LocalizedText) => getLocalizedText(text, locale),
    ...createNumberFormatters(locale, t),
    ...createDateFormatters(locale, t),
    ...createErrorFormatters(t),
  };
}

export type Translation = ReturnType<typeof createTranslation>;
