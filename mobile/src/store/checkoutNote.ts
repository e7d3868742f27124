import { z } from 'zod';

import { definePersistedValue } from './persistedValues';

/** The note of the next order. A pasted list's remarks prefill it. */
export const checkoutNoteValue = definePersistedValue({
  key: 'checkoutNote',
  schema: z.string(),
  defaultValue: '',
});
