import { draftRowSchema, type DraftRow } from '@petik/domain';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { z } from 'zod';

import { definePersistedValue } from '../persistedValues';

export type PriceDraft = Record<string, DraftRow>;

/** Memoized, so that a keystroke validates one row and not the whole draft. */
const isDraftRow = weakMapMemoize((row: unknown) => draftRowSchema.safeParse(row).success);

/** The unpublished rows, by product ID. */
export const priceDraftValue = definePersistedValue<PriceDraft>({
  key: 'priceDraft',
  schema: z.record(z.string(), z.custom<DraftRow>(isDraftRow)),
  defaultValue: {},
});

/** Set before the first attempt to publish the draft, and kept through edits until the server confirms it. */
export const publishRequestIdValue = definePersistedValue({
  key: 'publishRequestId',
  schema: z.string().nullable(),
  defaultValue: null,
});
