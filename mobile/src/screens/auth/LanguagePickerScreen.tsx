import type { Locale } from '@petik/domain';
import { useState } from 'react';

import { AuthHeading } from '../../components/auth/AuthHeading';
import { WelcomeHero } from '../../components/auth/WelcomeHero';
import { LANGUAGE_OPTIONS } from '../../components/profile/languageOptions';
import { Button, Column, OptionRow, Screen } from '../../components/ui';
import { useDeviceLocale } from '../../hooks/useDeviceLocale';
import { createTranslation, I18nProvider } from '../../i18n';
import { localeChosen, useAppDispatch } from '../../store';

/** Previews the selected language, and saves it only on Continue. */
export function LanguagePickerScreen() {
  const dispatch = useAppDispatch();
  const [locale, setLocale] = useState<Locale>(useDeviceLocale());
  const { t } = createTranslation(locale);

  return (
    <I18nProvider locale={locale}>
      <Screen
        surface="panel"
        header={null}
        footer={
          <Button label={t('common.actions.continue')} onPress={() => dispatch(localeChosen(locale))} />
        }
      >
        <WelcomeHero />
        <AuthHeading title={t('auth.chooseLanguage')} />
        <Column gap="sm" role="radiogroup" aria-label={t('auth.chooseLanguage')}>
          {LANGUAGE_OPTIONS.map(({ value, label }) => (
            <OptionRow
              key={value}
              title={label}
              isSelected={value === locale}
              onPress={() => setLocale(value)}
            />
          ))}
        </Column>
      </Screen>
    </I18nProvider>
  );
}
