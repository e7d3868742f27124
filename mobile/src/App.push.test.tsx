import { buildOrder } from '@petik/domain/testing';
import { act, render, screen } from '@testing-library/react-native';

import { App } from './App';
import { getDeviceKey, serializeEntry } from './store/persistence/storageFormat';
import { createFakeServices } from './testing';
import { buildServerData } from './testing/launchApp';

it('opens the order of the push that launched the app', async () => {
  const services = createFakeServices({
    dataByPath: { ...buildServerData(), 'orders/test-order': buildOrder() },
  });
  services.push.onTap = (handler) => {
    handler({ title: 'On the way', body: '', orderId: 'test-order' });
    return () => {};
  };
  await services.storage.setItem(
    getDeviceKey('preferences'),
    serializeEntry({ locale: 'en', appearance: 'system' }),
  );

  await render(<App services={services} />);
  await act(() => services.emitUser({ id: 'test-user', email: 'test@example.com', isEmailVerified: true }));

  expect(await screen.findByRole('heading', { name: 'PK7M4Q2X' })).toBeOnTheScreen();
});
