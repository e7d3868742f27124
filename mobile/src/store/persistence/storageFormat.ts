import { z } from 'zod';

import type { KeyValueStorage } from '../../services/types';

/** Raise this when a stored shape changes incompatibly. Entries of another version are ignored. */
const STORAGE_VERSION = 1;

const USER_KEY_PREFIX = 'petik:user:';

const envelopeSchema = z.object({ version: z.literal(STORAGE_VERSION), data: z.unknown() });

export const getDeviceKey = (name: string) => `petik:${name}`;
export const getUserKey = (userId: string, name: string) => `${USER_KEY_PREFIX}${userId}:${name}`;

export const serializeEntry = (data: unknown) => JSON.stringify({ version: STORAGE_VERSION, data });

/** Returns undefined for an entry that is absent, unreadable, of another version or rejected by `schema`. */
export async function readEntry<Data>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Data>,
): Promise<Data | undefined> {
  try {
    const text = await storage.getItem(key);
    return text === null ? undefined : schema.parse(envelopeSchema.parse(JSON.parse(text)).data);
  } catch {
    return undefined;
  }
}

/** Removes every user's entries, including any that an interrupted sign-out left behind. */
export async function removeUserEntries(storage: KeyValueStorage): Promise<void> {
  const keys = await storage.getAllKeys();
  await storage.multiRemove(keys.filter((key) => key.startsWith(USER_KEY_PREFIX)));
}
