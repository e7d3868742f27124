import { expect, it } from 'vitest';

import { getLocalizedText } from './locale';

it('falls back to English for an empty translation', () => {
  expect(getLocalizedText({ en: 'Okra', ms: 'Bendi', zh: '' }, 'zh')).toBe('Okra');
});

it('falls back to any language when English is missing', () => {
  expect(getLocalizedText({ ms: 'Bayam' }, 'zh')).toBe('Bayam');
});
