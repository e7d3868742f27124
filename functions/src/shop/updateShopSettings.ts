import {
  DEFAULT_SHOP_SETTINGS,
  findConflictingFields,
  type OperationResult,
  type ShopSettings,
} from '@petik/domain';

import type { OperationContext } from '../core/createCallable';

export function updateShopSettings({
  request: { edit },
  dependencies: { database },
}: OperationContext<'updateShopSettings'>): Promise<OperationResult<'updateShopSettings'>> {
  return database.firestore.runTransaction(async (transaction) => {
    const currentSettings = (await transaction.get(database.shopSettings)).data() ?? DEFAULT_SHOP_SETTINGS;
    if (findConflictingFields<ShopSettings>(currentSettings, edit).length > 0) {
      return { kind: 'conflict', currentSettings };
    }
    transaction.set(database.shopSettings, { ...currentSettings, ...edit.values });
    return { kind: 'ok' };
  });
}
