import type { ShopSettings } from '@petik/domain';
import { buildShopSettings, buildUser } from '@petik/domain/testing';
import { fireEvent, screen } from '@testing-library/react-native';

import type { SettingsSection } from '../../components/staffShop/settingsFormValues';
import { renderScreen } from '../../testing';
import { StaffSettingsScreen } from './StaffSettingsScreen';

async function renderSettings(section: SettingsSection, settings: Partial<ShopSettings> = {}) {
  const updateShopSettings = jest.fn().mockReturnValue({ kind: 'ok' });
  const { user } = await renderScreen(StaffSettingsScreen, {
    profile: buildUser({ role: 'staff' }),
    params: { section },
    shopSettings: buildShopSettings(settings),
    functions: { updateShopSettings },
  });
  return {
    updateShopSettings,
    pressButton: async (name: string) => user.press(await screen.findByRole('button', { name })),
    expectValues: (values: Partial<ShopSettings>) =>
      expect(updateShopSettings).toHaveBeenLastCalledWith({ edit: expect.objectContaining({ values }) }),
  };
}

const fillField = (label: string, text: string) => fireEvent.changeText(screen.getByLabelText(label), text);

it('sends only the changed detail', async () => {
  const { pressButton, expectValues } = await renderSettings('details');

  await fillField('Phone', '012-345 6789');
  await pressButton('Save');

  expectValues({ phone: '+60123456789' });
});

it('shows the phone number as it is dialled, without counting that as a change', async () => {
  const { pressButton, expectValues } = await renderSettings('details', { phone: '+60123456789' });
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('012-345 6789');

  await fillField('Shop name', 'Petik PJ');
  await pressButton('Save');

  expectValues({ shopName: 'Petik PJ' });
});

it('adds a window that starts when the last one ends', async () => {
  const { pressButton, expectValues } = await renderSettings('delivery', {
    deliveryWindows: ['07:00-10:00'],
  });

  await pressButton('Add a window');
  await pressButton('Less Until');
  await pressButton('Add');
  await pressButton('Save');

  expectValues({ deliveryWindows: ['07:00-10:00', '10:00-12:30'] });
});

it('keeps the duration of a new window when its start moves', async () => {
  const { pressButton, expectValues } = await renderSettings('delivery', { deliveryWindows: [] });

  await pressButton('Add a window');
  await pressButton('Less From');
  await pressButton('Add');
  await pressButton('Save');

  expectValues({ deliveryWindows: ['06:30-09:30'] });
});

it('adds a closed date and drops past ones', async () => {
  const { pressButton, expectValues } = await renderSettings('delivery', { closedDates: ['2026-12-25'] });

  await pressButton('Add a closed date');
  await fillField('Date picker', '2027-02-06');
  await pressButton('Save');

  expectValues({ closedDates: ['2027-02-06'] });
});

it('turns bank transfer off when its fields are emptied', async () => {
  const { pressButton, expectValues } = await renderSettings('payment');

  for (const label of ['Bank', 'Account name', 'Account number']) await fillField(label, '');
  await pressButton('Save');

  expectValues({ bankAccount: null });
});

it('refuses a truncated QR payload', async () => {
  const { pressButton, updateShopSettings } = await renderSettings('payment');

  await fillField('DuitNow QR text', '00020201021126');
  await pressButton('Save');

  expect(screen.getByText(/not a complete DuitNow QR/)).toBeOnTheScreen();
  expect(updateShopSettings).not.toHaveBeenCalled();
});

it('replaces the value of a colleague only after asking', async () => {
  const { pressButton, updateShopSettings } = await renderSettings('details', { shopName: 'Petik' });
  updateShopSettings.mockReturnValueOnce({
    kind: 'conflict',
    currentSettings: buildShopSettings({ shopName: 'Petik KL' }),
  });

  await fillField('Shop name', 'Petik PJ');
  await pressButton('Save');
  await pressButton('Save my values');

  expect(updateShopSettings).toHaveBeenLastCalledWith({
    edit: { values: { shopName: 'Petik PJ' }, replacedValues: { shopName: 'Petik KL' } },
  });
});
