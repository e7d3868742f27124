import { TEST_NOW_MS } from '@petik/domain/testing';
import { fireEvent, screen } from '@testing-library/react-native';

import type { CallResult } from '../../services/types';
import { renderScreen } from '../../testing';
import { EnterCodeScreen } from './EnterCodeScreen';

const email = 'buyer@example.com';
const SUCCESS = { kind: 'ok', customToken: 'custom-token' } as const;

function renderCodeEntry(result: CallResult<'verifyCode'>, resendAtMs = TEST_NOW_MS + 60_000) {
  return renderScreen(EnterCodeScreen, {
    isSignedOut: true,
    params: { email, resendAtMs, wasSentEarlier: false },
    functions: { verifyCode: () => result, requestCode: () => ({ kind: 'ok' }) },
  });
}

const enterCode = (text: string) => fireEvent.changeText(screen.getByLabelText('6-digit code'), text);

it('signs in as soon as a whole code is pasted', async () => {
  const { services } = await renderCodeEntry(SUCCESS);

  await enterCode('Code: 481 205');

  expect(services.callFunction).toHaveBeenCalledWith('verifyCode', {
    email,
    code: '481205',
    newPassword: null,
  });
  expect(services.auth.signInWithCustomToken).toHaveBeenCalledWith('custom-token');
});

it.each<[CallResult<'verifyCode'>, string]>([
  [{ kind: 'wrongCode', remainingAttemptCount: 1 }, 'That code is not right. You have 1 try left.'],
  [{ kind: 'expiredCode' }, 'That code has expired or was already used. Send a new code.'],
  [{ kind: 'tooManyAttempts' }, 'Too many wrong tries. Send a new code to continue.'],
])('explains %j', async (result, expectedMessage) => {
  await renderCodeEntry(result);

  await enterCode('481205');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('starts a new code when typing continues after a wrong one', async () => {
  await renderCodeEntry({ kind: 'wrongCode', remainingAttemptCount: 4 });
  await enterCode('481205');
  await screen.findByRole('alert');

  await enterCode('4812057');

  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('7');
});

it('retries a failed sign-in without sending the used code again', async () => {
  const { user, services } = await renderCodeEntry(SUCCESS);
  jest.mocked(services.auth.signInWithCustomToken).mockResolvedValueOnce({ kind: 'networkError' });
  await enterCode('481205');

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(services.auth.signInWithCustomToken).toHaveBeenCalledTimes(2);
  expect(services.callFunction).toHaveBeenCalledTimes(1);
});

it('restarts the countdown after a resend', async () => {
  const { user } = await renderCodeEntry(SUCCESS, TEST_NOW_MS);

  await user.press(screen.getByRole('button', { name: 'Send a new code' }));

  expect(screen.getByText(/Send a new code in \d:\d\d/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send a new code' })).not.toBeOnTheScreen();
});
