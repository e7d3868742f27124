import type { Supplier } from '@petik/domain';
import { buildProduct, buildSupplier, buildUser } from '@petik/domain/testing';
import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { renderScreen } from '../../testing';
import { StaffSuppliersScreen } from './StaffSuppliersScreen';

async function renderSuppliers(suppliers: Supplier[]) {
  const view = await renderScreen(StaffSuppliersScreen, {
    profile: buildUser({ role: 'staff' }),
    products: [buildProduct(), buildProduct({ id: 'tomato' }), buildProduct({ id: 'leek', active: false })],
    dataByPath: { suppliers },
    functions: { saveSupplier: () => ({ kind: 'ok' }), setSupplierStatus: () => ({ kind: 'ok' }) },
  });
  const pressButton = async (name: string) => view.user.press(await screen.findByRole('button', { name }));
  return { ...view, pressButton };
}

it('says how many products a suspension hides before it suspends', async () => {
  const { user, pressButton, services } = await renderSuppliers([buildSupplier()]);

  await pressButton('Suspend');
  const sheet = within(await screen.findByLabelText('Suspend Test Farm?'));
  expect(sheet.getByText(/hides 2 products/)).toBeOnTheScreen();
  await user.press(sheet.getByRole('button', { name: 'Suspend' }));

  expect(services.callFunction).toHaveBeenCalledWith('setSupplierStatus', {
    supplierId: 'test-farm',
    vettingStatus: 'suspended',
  });
});

it('adds the first supplier', async () => {
  const { pressButton, services } = await renderSuppliers([]);

  await pressButton('Add supplier');
  await fireEvent.changeText(await screen.findByLabelText('Supplier name'), ' Ladang Contoh ');
  await pressButton('Save');

  expect(services.callFunction).toHaveBeenCalledWith('saveSupplier', {
    supplierId: 'test-id-1',
    fields: { name: 'Ladang Contoh', origin: '' },
  });
});

it('approves a new supplier together with saving it', async () => {
  const { user, pressButton, services } = await renderSuppliers([]);

  await pressButton('Add supplier');
  await fireEvent.changeText(await screen.findByLabelText('Supplier name'), 'Ladang Contoh');
  await user.press(screen.getByRole('checkbox', { name: /^Approve now/ }));
  await pressButton('Save');

  expect(services.callFunction).toHaveBeenLastCalledWith('setSupplierStatus', {
    supplierId: 'test-id-1',
    vettingStatus: 'approved',
  });
});

it('offers Retry when the suppliers cannot be read', async () => {
  const { services } = await renderSuppliers([]);

  await act(() => services.database.denyPermission('suppliers'));

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
