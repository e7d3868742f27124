import { DEFAULT_SHOP_SETTINGS } from '@petik/domain';
import {
  buildProduct,
  buildServiceArea,
  buildShopSettings,
  buildSupplier,
  buildUser,
} from '@petik/domain/testing';
import { screen } from '@testing-library/react-native';

import { useFirstSetup } from '../../components/staffShop/useFirstSetup';
import { renderScreen } from '../../testing';
import { StaffMoreScreen } from './StaffMoreScreen';
import { StaffSetupScreen } from './StaffSetupScreen';

const profile = buildUser({ role: 'staff' });
const EMPTY_SHOP = {
  profile,
  categories: [],
  shopSettings: DEFAULT_SHOP_SETTINGS,
  dataByPath: { suppliers: [], serviceAreas: [] },
};
const READY_SHOP = {
  profile,
  products: [buildProduct()],
  shopSettings: buildShopSettings({ phone: '+60123456789' }),
  dataByPath: { suppliers: [buildSupplier()], serviceAreas: [buildServiceArea()] },
};

function FirstSetupHost() {
  useFirstSetup();
  return null;
}

describe('useFirstSetup', () => {
  it('opens the guide for a shop without products', async () => {
    const { navigationActions } = await renderScreen(FirstSetupHost, EMPTY_SHOP);

    expect(navigationActions).toMatchObject([{ payload: { name: 'StaffSetup' } }]);
  });

  it.each([
    ['has a product', READY_SHOP],
    ['is still loading', { ...EMPTY_SHOP, products: null }],
  ])('opens nothing for a shop that %s', async (_, shop) => {
    const { navigationActions } = await renderScreen(FirstSetupHost, shop);

    expect(navigationActions).toEqual([]);
  });
});

describe('the guide', () => {
  it('continues with the first unfinished step', async () => {
    const { user, navigationActions } = await renderScreen(StaffSetupScreen, {
      ...READY_SHOP,
      dataByPath: { suppliers: [buildSupplier()], serviceAreas: [] },
    });

    expect(await screen.findByText('6 of 7 steps done')).toBeOnTheScreen();
    await user.press(screen.getByRole('button', { name: 'Continue' }));

    expect(navigationActions).toMatchObject([{ payload: { name: 'StaffAddServiceAreas' } }]);
  });

  it('says when the shop is open', async () => {
    await renderScreen(StaffSetupScreen, READY_SHOP);

    expect(await screen.findByText('Your shop is open')).toBeOnTheScreen();
  });
});

describe('the More tab', () => {
  it('links to the guide while steps remain', async () => {
    await renderScreen(StaffMoreScreen, EMPTY_SHOP);

    expect(await screen.findByRole('button', { name: /0 of 7 steps done/ })).toBeOnTheScreen();
  });

  it('shows no reminder for a shop that is set up', async () => {
    await renderScreen(StaffMoreScreen, READY_SHOP);

    expect(await screen.findByText('1 supplier')).toBeOnTheScreen();
    expect(screen.queryByText('Set up your shop')).toBeNull();
  });
});
