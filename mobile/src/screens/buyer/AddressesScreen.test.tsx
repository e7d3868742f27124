import { ADDRESS_IDS } from '@petik/domain';
import { buildAddress, buildServiceArea } from '@petik/domain/testing';
import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../testing';
import { AddressesScreen } from './AddressesScreen';

const kitchen = buildAddress({ id: '0', label: 'Kitchen', isDefault: true });
const shop = buildAddress({ id: '1', label: 'Shop', postcode: '88000', isDefault: false });
const options = { addresses: [kitchen, shop], serviceAreas: [buildServiceArea({ deliveryFeeSen: 800 })] };

it('offers to add the first address', async () => {
  const { user, navigationActions } = await renderScreen(AddressesScreen);

  await user.press(screen.getByRole('button', { name: 'Add address' }));

  expect(navigationActions).toMatchObject([{ payload: { name: 'AddressForm' } }]);
});

it('shows the fee of a served address and marks an unserved one', async () => {
  await renderScreen(AddressesScreen, options);

  expect(screen.getByText('Delivery RM 8.00')).toBeOnTheScreen();
  expect(screen.getByText("We don't deliver here yet")).toBeOnTheScreen();
});

it('moves the default in one commit', async () => {
  const { user, services } = await renderScreen(AddressesScreen, options);

  await user.press(screen.getByRole('button', { name: 'Make default: Shop' }));

  expect(services.database.commitWrites).toHaveBeenCalledWith([
    { type: 'set', path: 'users/test-user/addresses/1', data: { ...shop, isDefault: true } },
    { type: 'set', path: 'users/test-user/addresses/0', data: { ...kitchen, isDefault: false } },
  ]);
});

it('promotes another address when the default is deleted', async () => {
  const { user, services } = await renderScreen(AddressesScreen, options);

  await user.press(screen.getByRole('button', { name: 'Delete Kitchen' }));
  await user.press(await screen.findByRole('button', { name: 'Delete' }));

  expect(services.database.commitWrites).toHaveBeenCalledWith([
    { type: 'delete', path: 'users/test-user/addresses/0' },
    { type: 'set', path: 'users/test-user/addresses/1', data: { ...shop, isDefault: true } },
  ]);
});

it('names the limit in place of Add address at 20 addresses', async () => {
  await renderScreen(AddressesScreen, { addresses: ADDRESS_IDS.map((id) => buildAddress({ id })) });

  expect(screen.getByText(/up to 20 addresses/)).toBeOnTheScreen();
  expect(screen.queryByText('Add address')).not.toBeOnTheScreen();
});
