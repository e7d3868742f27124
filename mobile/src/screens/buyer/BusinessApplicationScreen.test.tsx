import { buildBusinessProfile, buildUser } from '@petik/domain/testing';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../testing';
import { BusinessApplicationScreen } from './BusinessApplicationScreen';

const profile = buildUser({ role: 'business' });

it('sends a rejected application again with the corrected field', async () => {
  const { user, services, navigationActions } = await renderScreen(BusinessApplicationScreen, {
    profile,
    businessProfile: buildBusinessProfile({ status: 'rejected', rejectionReason: 'Unknown number' }),
    functions: { applyForBusiness: () => ({ kind: 'ok' }) },
  });

  await fireEvent.changeText(screen.getByLabelText('Registration number'), 'JM1034075-K');
  await user.press(screen.getByRole('button', { name: 'Send application' }));

  expect(services.callFunction).toHaveBeenCalledWith('applyForBusiness', {
    companyName: 'Restoran Contoh',
    regNo: 'JM1034075-K',
  });
  expect(navigationActions).toMatchObject([{ type: 'GO_BACK' }]);
});

it('requires both details from a consumer', async () => {
  const { user } = await renderScreen(BusinessApplicationScreen);

  await user.press(screen.getByRole('button', { name: 'Send application' }));

  expect(screen.getAllByText('Fill this in')).toHaveLength(2);
});

it('shows an approved business its status and no form', async () => {
  await renderScreen(BusinessApplicationScreen, {
    profile,
    businessProfile: buildBusinessProfile({ status: 'approved' }),
  });

  expect(screen.getByText('Approved')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Company name')).not.toBeOnTheScreen();
});
