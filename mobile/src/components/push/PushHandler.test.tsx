import { buildUser } from '@petik/domain/testing';
import { act, screen, waitFor } from '@testing-library/react-native';

import { deviceTokenValue } from '../../store';
import { createFakeServices, renderScreen } from '../../testing';
import { PushHandler } from './PushHandler';

const PUSH = { title: 'On the way', body: 'Order PK7M4Q2X is out for delivery.', orderId: 'PK7M4Q2X' };

it('registers the device once permission is granted in the settings, and never prompts', async () => {
  const services = createFakeServices({ functions: { registerDeviceToken: () => ({ kind: 'ok' }) } });
  jest.mocked(services.push.getPermissionStatus).mockResolvedValueOnce('undetermined');
  const { store } = await renderScreen(PushHandler, { services });
  expect(services.push.register).not.toHaveBeenCalled();

  await act(() => services.emitForeground());

  await waitFor(() => expect(deviceTokenValue.select(store.getState())).toBe('test-token'));
  expect(services.callFunction).toHaveBeenCalledWith('registerDeviceToken', {
    token: 'test-token',
    platform: 'android',
  });
});

it('registers a token that has changed since the last launch', async () => {
  const { services } = await renderScreen(PushHandler, { actions: [deviceTokenValue.set('old-token')] });

  await waitFor(() =>
    expect(services.callFunction).toHaveBeenCalledWith('registerDeviceToken', {
      token: 'test-token',
      platform: 'android',
    }),
  );
});

it.each([
  ['consumer', 'OrderDetail'],
  ['staff', 'StaffOrderDetail'],
] as const)('opens a push tapped by a %s user in %s', async (role, name) => {
  const { services, navigationActions } = await renderScreen(PushHandler, { profile: buildUser({ role }) });

  await act(() => services.emitTappedPush(PUSH));

  expect(navigationActions).toMatchObject([{ payload: { name, params: { orderId: 'PK7M4Q2X' } } }]);
});

it('shows a push that arrives in the foreground, with a link to the order', async () => {
  const { user, services, navigationActions } = await renderScreen(PushHandler);

  await act(() => services.emitReceivedPush(PUSH));
  expect(await screen.findByText(/is out for delivery/)).toBeOnTheScreen();
  await user.press(screen.getByRole('button', { name: 'View' }));

  expect(navigationActions).toMatchObject([{ payload: { name: 'OrderDetail' } }]);
});
