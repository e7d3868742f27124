import { fireEvent, screen } from '@testing-library/react-native';

import type { CallResult } from '../../services/types';
import { renderScreen } from '../../testing';
import { SignUpScreen } from './SignUpScreen';

const CONTACT = { name: '测试用户', phone: '+60123456789', locale: 'en' };

async function fillInContact(result: CallResult<'createProfile'> = { kind: 'ok' }) {
  const rendered = await renderScreen(SignUpScreen, {
    profile: null,
    functions: { createProfile: () => result },
  });
  await fireEvent.changeText(screen.getByLabelText('Your name'), '测试用户');
  await fireEvent.changeText(screen.getByLabelText('Phone number'), '012-345 6789');
  return {
    ...rendered,
    submit: () => rendered.user.press(screen.getByRole('button', { name: 'Start shopping' })),
  };
}

it('creates a consumer from a name and a phone number', async () => {
  const { services, submit } = await fillInContact();

  await submit();

  expect(services.callFunction).toHaveBeenCalledWith('createProfile', { ...CONTACT, business: null });
});

it('requires the company details of a business', async () => {
  const { user, services, submit } = await fillInContact();
  await user.press(screen.getByRole('radio', { name: /My business/ }));

  await submit();
  expect(screen.getAllByText('Fill this in')).toHaveLength(2);
  await fireEvent.changeText(screen.getByLabelText('Company name'), 'Restoran Contoh');
  await fireEvent.changeText(screen.getByLabelText('Registration number'), '1312525-A');
  await submit();

  expect(services.callFunction).toHaveBeenCalledWith('createProfile', {
    ...CONTACT,
    business: { companyName: 'Restoran Contoh', regNo: '1312525-A' },
  });
});

it('offers Retry and keeps the input when the request fails', async () => {
  const { submit } = await fillInContact({ kind: 'networkError' });

  await submit();

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('测试用户');
});

it('returns a user with an unverified email to sign-in', async () => {
  const { services, submit } = await fillInContact({ kind: 'emailNotVerified' });

  await submit();

  expect(services.auth.signOut).toHaveBeenCalled();
});
