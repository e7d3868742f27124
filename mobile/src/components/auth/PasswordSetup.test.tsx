import { fireEvent, screen } from '@testing-library/react-native';

import { CreateAccountScreen } from '../../screens/auth/CreateAccountScreen';
import { ResetPasswordScreen } from '../../screens/auth/ResetPasswordScreen';
import { SetPasswordScreen } from '../../screens/buyer/SetPasswordScreen';
import { type FakeFunctions, renderScreen } from '../../testing';

const email = 'test@example.com';
const functions: FakeFunctions = {
  requestCode: () => ({ kind: 'ok' }),
  verifyCode: () => ({ kind: 'ok', customToken: 'custom-token' }),
};

async function submitPassword(ScreenComponent: Parameters<typeof renderScreen>[0], password: string) {
  const rendered = await renderScreen(ScreenComponent, { params: { email }, functions });
  await fireEvent.changeText(screen.getByLabelText(/^(New password|Password \(optional\))$/), password);
  await rendered.user.press(screen.getByRole('button', { name: 'Email me a code' }));
  return rendered;
}

it.each([
  ['a new account', CreateAccountScreen],
  ['a reset', ResetPasswordScreen],
  ['a signed-in buyer', SetPasswordScreen],
])('sends the password of %s together with the code', async (_title, ScreenComponent) => {
  const { services } = await submitPassword(ScreenComponent, 'long-enough');

  await fireEvent.changeText(screen.getByLabelText('6-digit code'), '481205');

  expect(services.callFunction).toHaveBeenLastCalledWith('verifyCode', {
    email,
    code: '481205',
    newPassword: 'long-enough',
  });
});

it('lets a new account have no password', async () => {
  const { services } = await submitPassword(CreateAccountScreen, '');

  await fireEvent.changeText(screen.getByLabelText('6-digit code'), '481205');

  expect(services.callFunction).toHaveBeenLastCalledWith('verifyCode', {
    email,
    code: '481205',
    newPassword: null,
  });
});

it('refuses a short password before it requests a code', async () => {
  const { services } = await submitPassword(CreateAccountScreen, 'seven77');

  expect(screen.getByText('Use at least 8 characters')).toBeOnTheScreen();
  expect(services.callFunction).not.toHaveBeenCalled();
});

it('keeps the input on going back from the code', async () => {
  const { user } = await submitPassword(ResetPasswordScreen, 'long-enough');

  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen.getByLabelText('New password')).toHaveDisplayValue('long-enough');
});
