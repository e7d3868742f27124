import type { BusinessStatus } from '@petik/domain';
import { buildBusinessProfile, buildProduct, buildUser, TEST_NOW_MS } from '@petik/domain/testing';
import { act, fireEvent, screen, within } from '@testing-library/react-native';

import type { CallResult } from '../../services/types';
import { productsReceived } from '../../store';
import { renderScreen } from '../../testing';
import { StaffBusinessDetailScreen } from './StaffBusinessDetailScreen';

const userId = 'buyer';

function renderDetail(status: BusinessStatus, reviewResult: CallResult<'reviewBusiness'> = { kind: 'ok' }) {
  return renderScreen(StaffBusinessDetailScreen, {
    params: { userId },
    profile: buildUser({ role: 'staff' }),
    products: [buildProduct({ wholesalePriceSen: 280 })],
    dataByPath: {
      'businessProfiles/buyer': buildBusinessProfile({ userId, status }),
      'businessProfiles/buyer/contractPrices': [{ productId: 'bayam', priceSen: 250 }],
      'users/buyer': buildUser({ id: userId }),
    },
    functions: { reviewBusiness: () => reviewResult, setContractPrice: () => ({ kind: 'ok' }) },
  });
}

it('approves the version of the application that it shows', async () => {
  const { user, services } = await renderDetail('pending');

  await user.press(await screen.findByRole('button', { name: 'Approve' }));

  expect(services.callFunction).toHaveBeenCalledWith('reviewBusiness', {
    userId,
    appliedAt: TEST_NOW_MS,
    decision: 'approve',
  });
});

it('says when the application changed under the reviewer', async () => {
  const { user } = await renderDetail('pending', { kind: 'applicationChanged' });

  await user.press(await screen.findByRole('button', { name: 'Approve' }));

  expect(await screen.findByText(/has just changed/)).toBeOnTheScreen();
});

it.each([
  ['pending', 'Reject', 'reject'],
  ['approved', 'Withdraw approval', 'withdraw'],
] as const)('requires a reason to refuse a business that is %s', async (status, label, decision) => {
  const { user, services } = await renderDetail(status);
  await user.press(await screen.findByRole('button', { name: label }));
  const sheet = within(await screen.findByLabelText(label));

  await user.press(sheet.getByRole('button', { name: label }));
  expect(services.callFunction).not.toHaveBeenCalled();
  await fireEvent.changeText(sheet.getByLabelText('Reason'), 'Licence expired');
  await user.press(sheet.getByRole('button', { name: label }));

  expect(services.callFunction).toHaveBeenCalledWith('reviewBusiness', {
    userId,
    appliedAt: TEST_NOW_MS,
    decision,
    reason: 'Licence expired',
  });
});

it('flags a contract price once the wholesale price falls below it', async () => {
  const { store } = await renderDetail('approved');
  await screen.findByText('RM 2.50');
  expect(screen.queryByText('Wholesale is now lower')).not.toBeOnTheScreen();

  await act(() =>
    store.dispatch(productsReceived({ products: [buildProduct({ wholesalePriceSen: 240 })], updatedAt: 0 })),
  );

  expect(screen.getByText('Wholesale is now lower')).toBeOnTheScreen();
});

it('removes a contract price and restores it on Undo', async () => {
  const { user, services } = await renderDetail('approved');
  await user.press(await screen.findByRole('button', { name: /Amaranth/ }));

  await user.press(await screen.findByRole('button', { name: 'Remove contract price' }));
  await user.press(await screen.findByRole('button', { name: 'Undo' }));

  expect(jest.mocked(services.callFunction).mock.calls).toEqual([
    ['setContractPrice', { userId, productId: 'bayam', priceSen: null }],
    ['setContractPrice', { userId, productId: 'bayam', priceSen: 250 }],
  ]);
});

it('says when the owner has deleted the account', async () => {
  const { services } = await renderDetail('pending');

  await act(async () => services.database.setData('businessProfiles/buyer', null));

  expect(await screen.findByText('This business is gone')).toBeOnTheScreen();
});
