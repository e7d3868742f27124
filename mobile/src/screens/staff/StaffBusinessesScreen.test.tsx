import { buildBusinessProfile, buildUser } from '@petik/domain/testing';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../testing';
import { StaffBusinessesScreen } from './StaffBusinessesScreen';

const pendingFields = { status: 'pending', reviewedAt: null } as const;
const applications = [
  buildBusinessProfile({
    ...pendingFields,
    userId: 'later',
    companyName: 'Kedai Contoh',
    regNo: '1312525-A',
    appliedAt: 2,
  }),
  buildBusinessProfile({ ...pendingFields, userId: 'earlier', companyName: 'Restoran Contoh', appliedAt: 1 }),
];

function renderQueue(businessProfiles = applications) {
  return renderScreen(StaffBusinessesScreen, {
    profile: buildUser({ role: 'staff' }),
    dataByPath: { businessProfiles },
  });
}

it('counts the applications and lists the longest wait first', async () => {
  await renderQueue();

  const [firstCard] = await screen.findAllByRole('button', { name: /Contoh/ });

  expect(firstCard).toHaveTextContent(/Restoran Contoh/);
  expect(screen.getByRole('tab', { name: /To review.*2/ })).toBeSelected();
});

it('finds a business by registration number and opens it', async () => {
  const { user, navigationActions } = await renderQueue();

  await fireEvent.changeText(screen.getByRole('searchbox'), '2525-a');
  await user.press(await screen.findByRole('button', { name: /Contoh/ }));

  expect(navigationActions).toMatchObject([
    { payload: { name: 'StaffBusinessDetail', params: { userId: 'later' } } },
  ]);
});

it('says when there is nothing to review', async () => {
  await renderQueue([]);

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});

it('offers Retry when the list cannot be read', async () => {
  const { services } = await renderQueue();

  await act(async () => services.database.denyPermission('businessProfiles'));

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
