import { z } from 'zod';

import { definePersistedValue } from './persistedValues';

export const QUICK_ORDER_MODES = ['usuals', 'list'] as const;

export const quickOrderModeValue = definePersistedValue({
  key: 'quickOrderMode',
  schema: z.enum(QUICK_ORDER_MODES),
  defaultValue: 'usuals',
});

export const orderListTextValue = definePersistedValue({
  key: 'orderListText',
  schema: z.string(),
  defaultValue: '',
});

/** The buyer's past choices for doubtful list lines, by `ParsedListLine.nameKey`. */
export const savedProductIdByNameValue = definePersistedValue({
  key: 'savedProductIdByName',
  schema: z.record(z.string(), z.string()),
  defaultValue: {},
});
