import { fireEvent, screen } from '@testing-library/react-native';

import type { CallResult } from '../../services/types';
import { renderScreen } from '../../testing';
import { DeleteAccountScreen } from './DeleteAccountScreen';

async function confirmDeletion(...results: CallResult<'deleteAccount'>[]) {
  const rendered = await renderScreen(DeleteAccountScreen, {
    functions: { deleteAccount: () => results.shift() ?? { kind: 'serverError' } },
  });
  await rendered.user.press(screen.getByRole('checkbox'));
  await rendered.user.press(screen.getByRole('button', { name: 'Delete my account' }));
  return rendered;
}

it('disables deletion until the user acknowledges it', async () => {
  await renderScreen(DeleteAccountScreen);

  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

it('signs out after the deletion', async () => {
  const { services } = await confirmDeletion({ kind: 'ok' });

  expect(services.auth.signOut).toHaveBeenCalled();
});

it('continues after the password when a recent sign-in is required', async () => {
  const { services } = await confirmDeletion({ kind: 'recentSignInRequired' }, { kind: 'ok' });

  await fireEvent.changeText(await screen.findByLabelText('Password'), 'secret words');
  await fireEvent(screen.getByLabelText('Password'), 'submitEditing');

  expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen();
  expect(services.auth.signInWithPassword).toHaveBeenCalledWith('test@example.com', 'secret words');
});

it('lists each blocking order with its reason and opens it', async () => {
  const { user, navigationActions } = await confirmDeletion({
    kind: 'blocked',
    blockers: [{ orderId: 'PK7M4Q2X', reference: 'PK7M4Q2X', reason: 'refundDue' }],
  });

  await user.press(screen.getByRole('button', { name: /PK7M4Q2X.*We still owe you a refund/ }));

  expect(navigationActions).toMatchObject([
    { payload: { name: 'OrderDetail', params: { orderId: 'PK7M4Q2X' } } },
  ]);
});
