import { screen } from '@testing-library/react-native';

import { renderScreen } from '../testing';
import { SessionLoadingScreen } from './SessionLoadingScreen';

it('shows a skeleton while the profile loads', async () => {
  await renderScreen(SessionLoadingScreen);

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

it('explains a first launch offline, and reconnects on Retry', async () => {
  const { user, services } = await renderScreen(SessionLoadingScreen, { isOffline: true });

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(services.database.reconnect).toHaveBeenCalled();
});
