import { buildCategory, buildProduct, buildUser } from '@petik/domain/testing';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../testing';
import { buildDraftAction } from '../../testing/priceSheetBuilders';
import { StaffPricesScreen } from './StaffPricesScreen';

const bayam = buildProduct({
  names: { en: 'Amaranth' },
  retailPriceSen: 350,
  wholesalePriceSen: 280,
  stockQty: 40,
  reservedQty: 12,
});
const mint = buildProduct({
  id: 'mint',
  names: { en: 'Mint' },
  wholesalePriceSen: null,
  wholesaleMinQty: null,
  stockQty: 3,
});
const tomato = buildProduct({
  id: 'tomato',
  names: { en: 'Tomato' },
  categoryId: 'fruiting',
  supplierId: 'hill-farm',
  supplierName: 'Hill Farm',
});

function renderSheet(options: Parameters<typeof renderScreen>[1] = {}) {
  return renderScreen(StaffPricesScreen, {
    profile: buildUser({ role: 'staff' }),
    products: [tomato, mint, bayam, buildProduct({ id: 'archived', names: { en: 'Leek' }, active: false })],
    categories: [buildCategory(), buildCategory({ id: 'fruiting', names: { en: 'Fruiting' }, sortOrder: 1 })],
    ...options,
  });
}

const getButton = (name: string | RegExp) => screen.getByRole('button', { name });
const listProductNames = () =>
  screen.queryAllByText(/^(Amaranth|Mint|Tomato|Leek)$/).map(({ children }) => children[0]);

describe('StaffPricesScreen', () => {
  it('lists the active products with their prices, stock and reserved quantity', async () => {
    await renderSheet();

    expect(listProductNames()).toEqual(['Amaranth', 'Mint', 'Tomato']);
    expect(getButton('Amaranth, Wholesale: 2.80')).toBeOnTheScreen();
    expect(screen.getByText('kg · 12 held')).toBeOnTheScreen();
  });

  it('moves across the row and on to the next, past a missing wholesale price', async () => {
    const { user } = await renderSheet();
    await user.press(getButton('Amaranth, Stock: 40'));

    await user.press(getButton('Next'));
    expect(screen.getByLabelText('Retail for Mint')).toBeOnTheScreen();
    await user.press(getButton('Next'));
    expect(screen.getByLabelText('Stock for Mint')).toBeOnTheScreen();
  });

  it('repeats a move down the column with the return key', async () => {
    const { user } = await renderSheet();
    await user.press(getButton('Amaranth, Retail: 3.50'));

    await user.press(getButton('Same column, next product'));
    await fireEvent(screen.getByLabelText('Retail for Mint'), 'submitEditing');

    expect(screen.getByLabelText('Retail for Tomato')).toBeOnTheScreen();
  });

  it('accepts a price whose first digits equal the current price', async () => {
    const { user } = await renderSheet();
    await user.press(getButton('Amaranth, Retail: 3.50'));

    await user.type(screen.getByLabelText('Retail for Amaranth'), '3.55');
    await user.press(getButton('Done'));

    expect(getButton('Amaranth, Retail: 3.55, changed from 3.50')).toBeOnTheScreen();
    expect(getButton('Review 1 changed product')).toBeOnTheScreen();
  });

  it('warns about a tenfold price once the cell is left', async () => {
    const { user } = await renderSheet();
    await user.press(getButton('Amaranth, Retail: 3.50'));

    await user.type(screen.getByLabelText('Retail for Amaranth'), '35');
    expect(screen.queryByRole('alert')).toBeNull();
    await user.press(getButton('Next'));

    expect(screen.getByText('10× the current RM 3.50. Is this right?')).toBeOnTheScreen();
  });

  it('enters a delivery, and stays in delivery mode for the next product', async () => {
    const { user } = await renderSheet();
    await user.press(getButton('Amaranth, Stock: 40'));

    await user.press(screen.getByRole('tab', { name: 'Delivery' }));
    await user.type(screen.getByLabelText('Stock for Amaranth'), '25');
    expect(screen.getByText('40 → 65 kg')).toBeOnTheScreen();
    await user.press(getButton('Same column, next product'));

    expect(getButton('Amaranth, Stock: +25, changed from 40')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Delivery' })).toBeSelected();
  });

  it.each([
    { chipName: 'Changed 1', expectedName: 'Amaranth' },
    { chipName: 'Low stock 1', expectedName: 'Mint' },
    { chipName: 'Fruiting', expectedName: 'Tomato' },
  ])('filters by $chipName', async ({ chipName, expectedName }) => {
    const { user } = await renderSheet({ actions: [buildDraftAction([bayam, { stockQty: '50' }])] });

    await user.press(screen.getByRole('radio', { name: chipName }));

    expect(listProductNames()).toEqual([expectedName]);
  });

  it('filters by supplier', async () => {
    const { user } = await renderSheet();

    await user.press(getButton('Supplier'));
    await user.press(await screen.findByRole('radio', { name: 'Hill Farm' }));

    expect(listProductNames()).toEqual(['Tomato']);
  });

  it('offers to show all products when a search finds none', async () => {
    const { user } = await renderSheet();

    await fireEvent.changeText(screen.getByRole('searchbox'), 'durian');
    expect(listProductNames()).toEqual([]);
    await user.press(getButton('Show all products'));

    expect(listProductNames()).toHaveLength(3);
  });

  it('shares the exported workbook', async () => {
    const file = { fileName: 'prices.xlsx', mimeType: 'application/test' };
    const { user, services } = await renderSheet({
      functions: { exportPriceSheet: () => ({ kind: 'ok', ...file, base64: 'UEs=' }) },
    });

    await user.press(getButton('More actions'));
    await user.press(await screen.findByRole('button', { name: /Export to Excel/ }));

    expect(services.shareFile).toHaveBeenCalledWith({ ...file, content: 'UEs=', encoding: 'base64' });
  });

  it('discards the draft after a confirmation', async () => {
    const { user } = await renderSheet({ actions: [buildDraftAction([bayam, { stockQty: '50' }])] });

    await user.press(getButton('More actions'));
    await user.press(await screen.findByRole('button', { name: 'Discard draft' }));
    await user.press(await screen.findByRole('button', { name: 'Discard' }));

    expect(getButton('Amaranth, Stock: 40')).toBeOnTheScreen();
  });

  it('leads to the product form when there are no products', async () => {
    const { user, navigationActions } = await renderSheet({ products: [] });

    await user.press(getButton('Add product'));

    expect(navigationActions).toMatchObject([{ payload: { name: 'StaffProductForm' } }]);
  });

  it('shows a skeleton while the catalog loads', async () => {
    await renderSheet({ products: null });

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });
});
