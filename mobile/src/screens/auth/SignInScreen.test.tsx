import { fireEvent, screen } from '@testing-library/react-native';

import type { CallResult } from '../../services/types';
import { renderScreen } from '../../testing';
import { SignInScreen } from './SignInScreen';

async function submitEmail(result: CallResult<'requestCode'>, email = ' Buyer@Example.com') {
  const rendered = await renderScreen(SignInScreen, {
    isSignedOut: true,
    functions: { requestCode: () => result },
  });
  await fireEvent.changeText(screen.getByLabelText('Email'), email);
  await rendered.user.press(screen.getByRole('button', { name: 'Email me a code' }));
  return rendered;
}

describe('with a code', () => {
  it('requests a code for the normalized email and opens code entry', async () => {
    const { services, navigationActions } = await submitEmail({ kind: 'ok' });

    expect(services.callFunction).toHaveBeenCalledWith('requestCode', {
      email: 'buyer@example.com',
      locale: 'en',
    });
    expect(navigationActions).toMatchObject([
      { payload: { name: 'EnterCode', params: { wasSentEarlier: false } } },
    ]);
  });

  it('opens code entry for a code that was sent a moment ago', async () => {
    const { navigationActions } = await submitEmail({ kind: 'resendTooSoon', retryAfterMs: 20_000 });

    expect(navigationActions).toMatchObject([
      { payload: { name: 'EnterCode', params: { wasSentEarlier: true } } },
    ]);
  });

  it('shows the error of an invalid email and sends nothing', async () => {
    const { services } = await submitEmail({ kind: 'ok' }, 'buyer');

    expect(screen.getByText('Enter an email like name@example.com')).toBeOnTheScreen();
    expect(services.callFunction).not.toHaveBeenCalled();
  });

  it.each<[CallResult<'requestCode'>, RegExp]>([
    [{ kind: 'emailFailed' }, /could not send the email/],
    [{ kind: 'networkError' }, /cannot reach Petik/],
    [{ kind: 'tooManyCodes', retryAfterMs: 61_000 }, /Try again in 2 minutes/],
  ])('explains %j', async (result, expectedMessage) => {
    await submitEmail(result);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });
});

describe('with a password', () => {
  async function fillInCredentials() {
    const rendered = await renderScreen(SignInScreen, { isSignedOut: true });
    await fireEvent.changeText(screen.getByLabelText('Email'), 'buyer@example.com');
    await rendered.user.press(screen.getByRole('button', { name: 'Use my password instead' }));
    await fireEvent.changeText(screen.getByLabelText('Password'), ' secret words ');
    return rendered;
  }

  it('signs in with the password exactly as typed', async () => {
    const { user, services } = await fillInCredentials();

    await user.press(screen.getByRole('button', { name: 'Sign in' }));

    expect(services.auth.signInWithPassword).toHaveBeenCalledWith('buyer@example.com', ' secret words ');
  });

  it.each([
    ['invalidCredentials', /email or password is not right/],
    ['tooManyAttempts', /Too many wrong passwords/],
    ['userDisabled', /has been suspended/],
  ] as const)('explains %s', async (kind, expectedMessage) => {
    const { user, services } = await fillInCredentials();
    jest.mocked(services.auth.signInWithPassword).mockResolvedValue({ kind });

    await user.press(screen.getByRole('button', { name: 'Sign in' }));

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('carries the email to the password reset', async () => {
    const { user, navigationActions } = await fillInCredentials();

    await user.press(screen.getByRole('button', { name: 'Forgot your password?' }));

    expect(navigationActions).toMatchObject([
      { payload: { name: 'ResetPassword', params: { email: 'buyer@example.com' } } },
    ]);
  });
});
