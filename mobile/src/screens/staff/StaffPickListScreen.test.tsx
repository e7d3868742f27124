import { screen } from '@testing-library/react-native';

import {
  buildTodayOrder,
  createStaffOrderState,
  TODAY,
  renderLoadedScreen,
} from '../../testing/staffOrderFixtures';
import { StaffPickListScreen } from './StaffPickListScreen';

function renderPickList() {
  const orders = [
    buildTodayOrder('PKFIRST2', { createdAt: 1 }),
    buildTodayOrder('PKSECOND', { createdAt: 2 }),
  ];
  return renderLoadedScreen(StaffPickListScreen, {
    ...createStaffOrderState(orders, 15),
    params: { date: TODAY },
  });
}

describe('StaffPickListScreen', () => {
  it('opens a product to show the orders behind it, and which one is short', async () => {
    const { user } = await renderPickList();

    await user.press(screen.getByRole('button', { name: /Amaranth/ }));

    expect(screen.getByText(/^PKFIRST2 · 7–10\sam$/)).toBeOnTheScreen();
    expect(screen.getByText(/^PKSECOND .* Short by 5\skg$/)).toBeOnTheScreen();
  });

  it('shares the totals by supplier as text', async () => {
    const { user, services } = await renderPickList();

    await user.press(screen.getByRole('button', { name: 'Share pick list' }));

    expect(services.shareText).toHaveBeenCalledWith(
      expect.stringMatching(
        /^Pick list for Mon\s11\sJan\n\nTest Farm\n- Amaranth: 20\skg \(Short by 5\skg\)$/,
      ),
    );
  });

  it('has an empty state, and nothing to share, for a date without orders', async () => {
    const { user } = await renderPickList();

    await user.press(screen.getByRole('radio', { name: 'Tomorrow' }));

    expect(screen.getByText('Nothing to pick')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share pick list' })).toBeDisabled();
  });
});
