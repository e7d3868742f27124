import { localeSchema, type Locale } from '@petik/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const preferencesSchema = z.object({
  /** Null until the user picks a language. */
  locale: localeSchema.nullable(),
  appearance: z.enum(['system', 'light', 'dark']),
});
export type Preferences = z.infer<typeof preferencesSchema>;

const initialState: Preferences = { locale: null, appearance: 'system' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesRestored: (_, { payload: preferences }: PayloadAction<Preferences>) => preferences,
    localeChosen(state, { payload: locale }: PayloadAction<Locale>) {
      state.locale = locale;
    },
    appearanceChosen(state, { payload: appearance }: PayloadAction<Preferences['appearance']>) {
      state.appearance = appearance;
    },
  },
  selectors: {
    selectLocale: (state) => state.locale,
    selectAppearance: (state) => state.appearance,
  },
});

export const { preferencesRestored, localeChosen, appearanceChosen } = preferencesSlice.actions;
export const { selectLocale, selectAppearance } = preferencesSlice.selectors;
