import type { Locale } from '@petik/domain';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState } from 'react';

import { useMutation } from '../../hooks/useMutation';
import { useTranslation } from '../../i18n';
import {
  appearanceChosen,
  localeChosen,
  selectAppearance,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import { updateProfile } from '../../store/profileThunks';
import { appearancePreferences } from '../../theme';
import { type IconComponent, ListRow, type SelectOption, SelectSheet } from '../ui';
import { LANGUAGE_OPTIONS } from './languageOptions';
import { NotificationRow } from './NotificationRow';

interface SelectRowProps<Value> {
  title: string;
  icon: IconComponent;
  options: SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function SelectRow<Value extends string>({ icon, ...selectProps }: SelectRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = selectProps.options.find(({ value }) => value === selectProps.value)?.label;

  return (
    <>
      <ListRow icon={icon} title={selectProps.title} value={valueLabel} onPress={() => setIsOpen(true)} />
      <SelectSheet {...selectProps} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

/** The language, appearance and notification rows of a settings panel, for buyers and staff. */
export function PreferenceRows() {
  const { t, locale } = useTranslation();
  const dispatch = useAppDispatch();
  const appearance = useAppSelector(selectAppearance);
  // The server writes pushes in the language of the profile.
  const saveLocale = useMutation((chosenLocale: Locale) => dispatch(updateProfile({ locale: chosenLocale })));

  function chooseLocale(chosenLocale: Locale) {
    dispatch(localeChosen(chosenLocale));
    void saveLocale.submit(chosenLocale);
  }

  return (
    <>
      <SelectRow
        icon={Languages}
        title={t('profile.language')}
        options={LANGUAGE_OPTIONS}
        value={locale}
        onChange={chooseLocale}
      />
      <SelectRow
        icon={SunMoon}
        title={t('profile.appearance.title')}
        options={appearancePreferences.map((value) => ({ value, label: t(`profile.appearance.${value}`) }))}
        value={appearance}
        onChange={(value) => dispatch(appearanceChosen(value))}
      />
      <NotificationRow />
    </>
  );
}
