import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../testing';
import { OfflineBanner } from './OfflineBanner';

it('warns about prices with the time of the last update when offline', async () => {
  await renderScreen(() => <OfflineBanner hasPrices />, { isOffline: true });

  expect(screen.getByText('Prices may have changed')).toBeOnTheScreen();
  expect(screen.getByText('Updated 9:00 am')).toBeOnTheScreen();
});

it('renders nothing when online', async () => {
  await renderScreen(() => <OfflineBanner hasPrices />);

  expect(screen.queryByText('Prices may have changed')).not.toBeOnTheScreen();
});
