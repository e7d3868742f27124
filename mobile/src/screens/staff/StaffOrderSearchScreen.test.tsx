import { screen } from '@testing-library/react-native';

import { buildTodayOrder, createStaffOrderState, renderLoadedScreen } from '../../testing/staffOrderFixtures';
import { StaffOrderSearchScreen } from './StaffOrderSearchScreen';

async function searchOrders(searchText: string) {
  const oldOrder = buildTodayOrder('PK3H8D5R', { slotDate: '2026-08-01', status: 'delivered' });
  const { user } = await renderLoadedScreen(
    StaffOrderSearchScreen,
    createStaffOrderState([buildTodayOrder('PK7M4Q2X'), oldOrder]),
  );
  await user.paste(screen.getByRole('searchbox'), searchText);
}

describe('StaffOrderSearchScreen', () => {
  it.each(['7m4', 'test user'])('finds a current order by "%s"', async (searchText) => {
    await searchOrders(searchText);

    expect(await screen.findByText(/^PK7M4Q2X/)).toBeOnTheScreen();
  });

  it('finds an old order by its whole reference', async () => {
    await searchOrders('pk3h 8d5r');

    expect(await screen.findByText(/^PK3H8D5R/)).toBeOnTheScreen();
  });

  it('explains that part of an old reference is not enough', async () => {
    await searchOrders('3H8');

    expect(await screen.findByText('No order matches')).toBeOnTheScreen();
  });
});
