import type { Locale } from '@petik/domain';
import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { createTranslation, type Translation } from './createTranslation';

const TranslationContext = createContext(createTranslation('en'));

export function I18nProvider({ locale, children }: { locale: Locale; children: ReactNode }) {
  const translation = useMemo(() => createTranslation(locale), [locale]);

  return <TranslationContext value={translation}>{children}</TranslationContext>;
}

export function useTranslation(): Translation {
  return useContext(TranslationContext);
}
