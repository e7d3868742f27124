import { LOCALES, type Locale } from '@petik/domain';
import { I18n } from 'i18n-js';
import type { Translate } from './messageTypes';
import { namespaces } from './namespaces';

function collectMessages(locale: Locale) {
  return Object.fromEntries(Object.entries(namespaces).map(([name, messages]) => [name, messages[locale]]));
}

export const i18n = new I18n(Object.fromEntries(LOCALES.map((locale) => [locale, collectMessages(locale)])), {
  defaultLocale: 'en',
  enableFallback: true,
});

export function createTranslate(locale: Locale): Translate {
  return (key, ...[values]) => i18n.t(key, { ...values, locale });
}
