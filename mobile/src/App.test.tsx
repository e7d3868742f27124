import { buildUser } from '@petik/domain/testing';
import { act, render, screen } from '@testing-library/react-native';

import { App } from './App';
import { getDeviceKey, serializeEntry } from './store/persistence/storageFormat';
import { createFakeServices } from './testing';
import { buildServerData } from './testing/launchApp';

async function renderSignedInApp() {
  const services = createFakeServices({ dataByPath: buildServerData() });
  await services.storage.setItem(
    getDeviceKey('preferences'),
    serializeEntry({ locale: 'ms', appearance: 'system' }),
  );
  await render(<App services={services} />);
  await act(() => services.emitUser({ id: 'test-user', email: 'test@example.com', isEmailVerified: true }));
  return services;
}

it('opens the buyer tabs in the stored language', async () => {
  await renderSignedInApp();

  expect(await screen.findByRole('tab', { name: 'Troli' })).toBeOnTheScreen();
});

it('replaces the buyer tabs with the staff tabs when the role changes', async () => {
  const services = await renderSignedInApp();
  await screen.findByRole('tab', { name: 'Troli' });

  await act(() => services.database.setData('users/test-user', buildUser({ role: 'staff' })));

  expect(await screen.findByRole('tab', { name: 'Harga' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Troli' })).not.toBeOnTheScreen();
});
