import { buildProduct, buildUser } from '@petik/domain/testing';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../testing';
import { StaffContractProductsScreen } from './StaffContractProductsScreen';

function renderProducts() {
  return renderScreen(StaffContractProductsScreen, {
    params: { userId: 'buyer' },
    profile: buildUser({ role: 'staff' }),
    products: [
      buildProduct({ wholesalePriceSen: 280 }),
      buildProduct({ id: 'mint', names: { en: 'Mint' }, wholesalePriceSen: null, wholesaleMinQty: null }),
    ],
    dataByPath: { 'businessProfiles/buyer/contractPrices': [] },
    functions: { setContractPrice: () => ({ kind: 'ok' }) },
  });
}

async function savePrice(priceText: string) {
  const rendered = await renderProducts();
  await rendered.user.press(await screen.findByRole('button', { name: /Amaranth/ }));
  await fireEvent.changeText(await screen.findByLabelText('Contract price'), priceText);
  await rendered.user.press(screen.getByRole('button', { name: 'Save' }));
  return rendered;
}

it('lists only products with wholesale terms', async () => {
  await renderProducts();

  expect(await screen.findByText('Amaranth')).toBeOnTheScreen();
  expect(screen.queryByText('Mint')).not.toBeOnTheScreen();
});

it('saves a price typed with a decimal comma in sen', async () => {
  const { services } = await savePrice('2,5');

  expect(services.callFunction).toHaveBeenCalledWith('setContractPrice', {
    userId: 'buyer',
    productId: 'bayam',
    priceSen: 250,
  });
});

it.each([
  ['2.81', 'Enter no more than the wholesale price'],
  ['0', 'Enter more than 0'],
  ['2.505', 'Enter a valid number'],
])('refuses the price %s', async (priceText, expectedMessage) => {
  const { services } = await savePrice(priceText);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(services.callFunction).not.toHaveBeenCalled();
});
