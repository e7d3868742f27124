import { LOCALES, type Locale } from '@petik/domain';

import { useServices } from '../services/ServicesContext';

/** Returns the first of the device's languages that the app has, or English. */
export function useDeviceLocale(): Locale {
  const languageCodes = useServices().getDeviceLanguageCodes();
  const supportedLocales = languageCodes.flatMap((languageCode) =>
    LOCALES.filter((locale) => locale === languageCode),
  );
  return supportedLocales[0] ?? 'en';
}
