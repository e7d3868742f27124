import { z } from 'zod';

import type { KeyValueStorage } from '../../services/types';
import type { RootState } from '../createStore';
import { preferencesSchema } from '../preferencesSlice';
import { getDeviceKey, readEntry } from './storageFormat';

const PREFERENCES_KEY = getDeviceKey('preferences');
const CLOCK_OFFSET_KEY = getDeviceKey('clockOffsetMs');
const SIGNED_IN_USER_KEY = getDeviceKey('signedInUser');

const authUserSchema = z.object({
  id: z.string(),
  email: z.string().nullable(),
  isEmailVerified: z.boolean(),
});

export function listDeviceEntries(state: RootState): [key: string, data: unknown][] {
  return [
    [PREFERENCES_KEY, state.preferences],
    [CLOCK_OFFSET_KEY, state.clock.offsetMs],
    [SIGNED_IN_USER_KEY, state.session.user],
  ];
}

export async function readDeviceData(storage: KeyValueStorage) {
  const [preferences, clockOffsetMs, signedInUser] = await Promise.all([
    readEntry(storage, PREFERENCES_KEY, preferencesSchema),
    readEntry(storage, CLOCK_OFFSET_KEY, z.number()),
    readEntry(storage, SIGNED_IN_USER_KEY, authUserSchema),
  ]);
  return { preferences, clockOffsetMs, signedInUser };
}
