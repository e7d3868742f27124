import { ADDRESS_IDS } from '@petik/domain';
import { buildAddress, buildServiceArea } from '@petik/domain/testing';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { addressesReceived, selectChosenAddress } from '../../store';
import { renderScreen } from '../../testing';
import { AddressFormScreen } from './AddressFormScreen';

const kitchen = buildAddress({ id: '0' });
const office = buildAddress({ id: '1', label: 'Office', line1: '3 Jalan Contoh', isDefault: false });
const OFFICE_WRITES = [{ type: 'set', path: 'users/test-user/addresses/1', data: office }];

async function fillInOffice() {
  const rendered = await renderScreen(AddressFormScreen, { addresses: [kitchen] });
  await fireEvent.changeText(screen.getByLabelText('Postcode'), '47500');
  await fireEvent.changeText(screen.getByLabelText('Street address'), '3 Jalan Contoh');
  await rendered.user.press(screen.getByRole('button', { name: 'Office' }));
  return {
    ...rendered,
    save: () => rendered.user.press(screen.getByRole('button', { name: 'Save address' })),
  };
}

it('saves a new address with the city and state of its postcode', async () => {
  const { services, navigationActions, save } = await fillInOffice();

  await save();

  expect(services.database.commitWrites).toHaveBeenCalledWith(OFFICE_WRITES);
  expect(navigationActions).toMatchObject([{ type: 'GO_BACK' }]);
});

it('names a first address, so that only the postcode and street need typing', async () => {
  await renderScreen(AddressFormScreen, { addresses: [] });

  expect(screen.getByLabelText('Name this address')).toHaveDisplayValue('Home');
});

it('makes a new address the chosen one', async () => {
  const { store, save } = await fillInOffice();

  await save();
  await act(() => store.dispatch(addressesReceived([kitchen, office])));

  expect(selectChosenAddress(store.getState())).toEqual(office);
});

it('adds no duplicate when a save committed but reported a failure', async () => {
  const { services, store, save } = await fillInOffice();
  jest.mocked(services.database.commitWrites).mockResolvedValueOnce({ kind: 'networkError' });
  await save();
  await act(() => store.dispatch(addressesReceived([kitchen, office])));

  await save();

  expect(services.database.commitWrites).toHaveBeenNthCalledWith(2, OFFICE_WRITES);
});

it.each([
  ['has no service area', null, "We don't deliver here yet"],
  ['has an inactive area', buildServiceArea({ active: false }), "We don't deliver here yet"],
  ['has an active area', buildServiceArea(), 'We deliver here'],
])('answers a typed postcode that %s', async (_title, serviceArea, expectedMessage) => {
  await renderScreen(AddressFormScreen, { dataByPath: { 'serviceAreas/47500': serviceArea } });

  await fireEvent.changeText(screen.getByLabelText('Postcode'), '47500');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('edits a saved address under its own ID', async () => {
  const { user, services } = await renderScreen(AddressFormScreen, {
    addresses: [kitchen, { ...office, line1: 'Former street' }],
    params: { addressId: '1' },
  });

  await fireEvent.changeText(screen.getByLabelText('Street address'), '3 Jalan Contoh');
  await user.press(screen.getByRole('button', { name: 'Save address' }));

  expect(services.database.commitWrites).toHaveBeenCalledWith(OFFICE_WRITES);
});

it('refuses a 21st address before anything is typed', async () => {
  await renderScreen(AddressFormScreen, { addresses: ADDRESS_IDS.map((id) => buildAddress({ id })) });

  expect(screen.getByText(/up to 20 addresses/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Postcode')).not.toBeOnTheScreen();
});
