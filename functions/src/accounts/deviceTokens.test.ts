import { describe, expect, it } from 'vitest';

import { createTestBackend } from '../../test/support/testBackend';

const TOKEN = 'device/token:1';

async function setUpRegisteredToken() {
  const backend = await createTestBackend();
  const [owner, otherUser] = await Promise.all([backend.addUser(), backend.addUser()]);
  await backend.callFunction('registerDeviceToken', { token: TOKEN, platform: 'android' }, owner);
  const listUserIds = async () =>
    (await backend.database.deviceTokens.get()).docs.map((token) => token.data().userId);
  return { backend, owner, otherUser, listUserIds };
}

describe('device tokens', () => {
  it('moves a token to the user who registered it last', async () => {
    const { backend, otherUser, listUserIds } = await setUpRegisteredToken();

    await backend.callFunction('registerDeviceToken', { token: TOKEN, platform: 'android' }, otherUser);

    expect(await listUserIds()).toEqual([otherUser.uid]);
  });

  it('removes a token for its owner', async () => {
    const { backend, owner, listUserIds } = await setUpRegisteredToken();

    await backend.callFunction('unregisterDeviceToken', { token: TOKEN }, owner);

    expect(await listUserIds()).toEqual([]);
  });

  it('keeps a token that another user tries to remove', async () => {
    const { backend, owner, otherUser, listUserIds } = await setUpRegisteredToken();

    await backend.callFunction('unregisterDeviceToken', { token: TOKEN }, otherUser);

    expect(await listUserIds()).toEqual([owner.uid]);
  });
});
