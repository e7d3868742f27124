import { buildBusinessProfile, buildShopSettings, buildUser } from '@petik/domain/testing';
import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { selectAppearance } from '../../store';
import { createFakeServices, renderScreen } from '../../testing';
import { ProfileScreen } from './ProfileScreen';

const createProfileUpdate = (data: object) => [{ type: 'update', path: 'users/test-user', data }];

it('saves an edited phone number in E.164', async () => {
  const { user, services } = await renderScreen(ProfileScreen);

  await user.press(screen.getByRole('button', { name: 'Edit name and phone' }));
  await fireEvent.changeText(await screen.findByLabelText('Phone number'), '016 234 5678');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(services.database.commitWrites).toHaveBeenCalledWith(
    createProfileUpdate({ name: 'Test User', phone: '+60162345678' }),
  );
});

it('applies a language at once and stores it in the profile', async () => {
  const { user, services } = await renderScreen(ProfileScreen);

  await user.press(screen.getByRole('button', { name: /Language/ }));
  await user.press(await screen.findByRole('radio', { name: 'Bahasa Melayu' }));

  expect(screen.getByText('Tetapan')).toBeOnTheScreen();
  expect(services.database.commitWrites).toHaveBeenCalledWith(createProfileUpdate({ locale: 'ms' }));
});

it('changes the appearance', async () => {
  const { user, store } = await renderScreen(ProfileScreen);

  await user.press(screen.getByRole('button', { name: /Appearance/ }));
  await user.press(await screen.findByRole('radio', { name: 'Dark' }));

  expect(selectAppearance(store.getState())).toBe('dark');
});

it('shows a rejected business the reason and the way to reapply', async () => {
  const { user, navigationActions } = await renderScreen(ProfileScreen, {
    profile: buildUser({ role: 'business' }),
    businessProfile: buildBusinessProfile({ status: 'rejected', rejectionReason: 'Licence expired' }),
  });

  await user.press(screen.getByRole('button', { name: 'Apply again' }));

  expect(screen.getByText('Licence expired')).toBeOnTheScreen();
  expect(navigationActions).toMatchObject([{ payload: { name: 'BusinessApplication' } }]);
});

it("calls the shop's phone number", async () => {
  const { user, services } = await renderScreen(ProfileScreen, {
    shopSettings: buildShopSettings({ phone: '+60321000000' }),
  });

  await user.press(screen.getByRole('button', { name: /Call us/ }));

  expect(services.openUrl).toHaveBeenCalledWith('tel:+60321000000');
});

it('signs out only after a confirmation', async () => {
  const { user, services } = await renderScreen(ProfileScreen);

  await user.press(screen.getByRole('button', { name: 'Sign out' }));
  expect(services.auth.signOut).not.toHaveBeenCalled();
  await user.press(
    within(await screen.findByLabelText('Sign out?')).getByRole('button', { name: 'Sign out' }),
  );

  expect(services.auth.signOut).toHaveBeenCalled();
});

describe('notifications', () => {
  it('registers the device when the toggle is turned on', async () => {
    const { services } = await renderScreen(ProfileScreen, {
      profile: buildUser({ pushEnabled: false }),
      functions: { registerDeviceToken: () => ({ kind: 'ok' }) },
    });

    await fireEvent(screen.getByLabelText('Notifications'), 'valueChange', true);

    expect(services.database.commitWrites).toHaveBeenCalledWith(createProfileUpdate({ pushEnabled: true }));
    expect(services.callFunction).toHaveBeenCalledWith('registerDeviceToken', {
      token: 'test-token',
      platform: 'android',
    });
  });

  it("offers the phone's settings until the denied permission is granted", async () => {
    const services = createFakeServices();
    jest.mocked(services.push.getPermissionStatus).mockResolvedValue('denied');
    const { user } = await renderScreen(ProfileScreen, { services });

    await user.press(await screen.findByRole('button', { name: 'Open settings' }));
    jest.mocked(services.push.getPermissionStatus).mockResolvedValue('granted');
    await act(async () => services.emitForeground());

    expect(services.openAppSettings).toHaveBeenCalled();
    expect(screen.queryByRole('button', { name: 'Open settings' })).not.toBeOnTheScreen();
  });
});
