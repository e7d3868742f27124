import { z } from 'zod';

import { definePersistedValue } from './persistedValues';

/** The push token that this device has registered for the user, which sign-out removes from the server. */
export const deviceTokenValue = definePersistedValue({
  key: 'deviceToken',
  schema: z.string().nullable(),
  defaultValue: null,
});
