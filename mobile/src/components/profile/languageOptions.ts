import type { Locale } from '@petik/domain';

import type { SelectOption } from '../ui';

/** Each language is named in itself, so that a user can find theirs from any other. */
export const LANGUAGE_OPTIONS: SelectOption<Locale>[] = [
  { value: 'en', label: 'English' },
  { value: 'zh', label: '中文' },
  { value: 'ms', label: 'Bahasa Melayu' },
];
