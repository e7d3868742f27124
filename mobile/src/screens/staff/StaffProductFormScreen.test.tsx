import type { Product } from '@petik/domain';
import { buildProduct, buildSupplier, buildUser } from '@petik/domain/testing';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { productsReceived } from '../../store';
import { renderScreen } from '../../testing';
import type { FakeFunctions } from '../../testing/createFakeServices';
import { StaffProductFormScreen } from './StaffProductFormScreen';

const SUCCEEDING_FUNCTIONS: FakeFunctions = {
  createProduct: () => ({ kind: 'ok' }),
  updateProduct: () => ({ kind: 'ok' }),
  setProductActive: () => ({ kind: 'ok' }),
};
const createImageUrl = (hexDigit: string) => `productImage/${hexDigit.repeat(64)}`;

async function renderForm(product: Product | null, functions = SUCCEEDING_FUNCTIONS) {
  const view = await renderScreen(StaffProductFormScreen, {
    profile: buildUser({ role: 'staff' }),
    params: { productId: product?.id },
    products: product ? [product] : [],
    dataByPath: { suppliers: [buildSupplier()] },
    functions,
  });
  await screen.findByLabelText('Retail price');
  const pressControl = async (name: string | RegExp, role: 'button' | 'radio' | 'tab' = 'button') =>
    view.user.press(await screen.findByRole(role, { name }));
  const expectEdit = (edit: object) =>
    expect(view.services.callFunction).toHaveBeenLastCalledWith('updateProduct', {
      requestId: expect.any(String),
      productId: 'bayam',
      edit,
    });
  return { ...view, pressControl, expectEdit };
}

const fillField = (label: string, text: string) => fireEvent.changeText(screen.getByLabelText(label), text);

describe('a new product', () => {
  it('needs only a name, category, supplier, unit, price and stock', async () => {
    const { pressControl, services, navigationActions } = await renderForm(null);

    await fillField('Name in Malay', 'Bayam');
    await pressControl(/^Category/);
    await pressControl('Leafy greens', 'radio');
    await pressControl(/^Supplier/);
    await pressControl(/Test Farm/, 'radio');
    await pressControl('bunch', 'radio');
    await fillField('Retail price', '3,5');
    await fillField('Stock', '40');
    await pressControl('Add to catalog');

    const expectedFields = {
      names: { ms: 'Bayam' },
      unit: 'bunch',
      retailPriceSen: 350,
      wholesalePriceSen: null,
      stockQty: 40,
    };
    expect(services.callFunction).toHaveBeenCalledWith('createProduct', {
      productId: 'test-id-1',
      fields: expect.objectContaining(expectedFields),
    });
    expect(navigationActions).toMatchObject([{ type: 'GO_BACK' }]);
  });

  it('starts with the only category and supplier', async () => {
    await renderForm(null);

    expect(screen.getByRole('button', { name: 'Category: Leafy greens' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Supplier: Test Farm' })).toBeOnTheScreen();
  });

  it('marks every missing field and sends nothing', async () => {
    const { pressControl, services } = await renderForm(null);

    await pressControl('Add to catalog');

    expect(screen.getByText('Enter a name in at least one language')).toBeOnTheScreen();
    expect(screen.getAllByText('Fill this in')).toHaveLength(2);
    expect(services.callFunction).not.toHaveBeenCalled();
  });
});

describe('an edit', () => {
  it('sends only the changed field, although the stock changed meanwhile', async () => {
    const { pressControl, store, expectEdit } = await renderForm(buildProduct({ stockQty: 40 }));
    await act(() =>
      store.dispatch(productsReceived({ products: [buildProduct({ stockQty: 30 })], updatedAt: 0 })),
    );

    await fillField('Description in English', 'Picked today');
    await pressControl('Save');

    expectEdit({ values: { descriptions: { en: 'Picked today' } }, replacedValues: { descriptions: {} } });
  });

  it('saves a price move above 50% only after confirmation', async () => {
    const { pressControl, services, expectEdit } = await renderForm(buildProduct({ retailPriceSen: 350 }));

    await fillField('Retail price', '35');
    await pressControl('Save');
    expect(services.callFunction).not.toHaveBeenCalled();

    await pressControl('Yes, save it');
    expectEdit({ values: { retailPriceSen: 3500 }, replacedValues: { retailPriceSen: 350 } });
  });

  it('shows an invalid tier beside its field', async () => {
    const { pressControl } = await renderForm(buildProduct({ retailPriceSen: 350 }));

    await fillField('Wholesale price', '4');
    await pressControl('Save');

    expect(screen.getByText('Wholesale cannot be above retail')).toBeOnTheScreen();
  });

  it('moves a bulk price with the wholesale price until it is edited', async () => {
    await renderForm(buildProduct({ wholesalePriceSen: 280, volumeBreaks: [{ minQty: 30, priceSen: 250 }] }));

    await fillField('Wholesale price', '3');
    expect(screen.getByLabelText('Bulk price 1')).toHaveDisplayValue('2.70');

    await fillField('Bulk price 1', '2.60');
    await fillField('Wholesale price', '3.20');
    expect(screen.getByLabelText('Bulk price 1')).toHaveDisplayValue('2.60');
  });

  it('previews the price of each kind of buyer', async () => {
    const { pressControl } = await renderForm(buildProduct({ retailPriceSen: 350, wholesalePriceSen: 280 }));
    expect(screen.getByText('RM 2.80 / kg')).toBeOnTheScreen();

    await pressControl('Household', 'tab');

    expect(screen.getByText('RM 3.50 / kg')).toBeOnTheScreen();
  });

  it('locks the unit of a product that has been ordered', async () => {
    await renderForm(buildProduct({ hasOrders: true }));

    expect(screen.getByRole('radio', { name: 'box' })).toBeDisabled();
  });

  it('keeps the input and offers Retry after a network failure', async () => {
    const { pressControl, services } = await renderForm(buildProduct(), {});

    await fillField('Retail price', '4');
    await pressControl('Save');
    await pressControl('Retry');

    expect(services.callFunction).toHaveBeenCalledTimes(2);
    expect(screen.getByLabelText('Retail price')).toHaveDisplayValue('4');
  });
});

describe('a conflict', () => {
  async function renderConflict() {
    const currentProduct = buildProduct({ stockQty: 30 });
    const view = await renderForm(buildProduct({ stockQty: 40 }), {
      updateProduct: () => ({ kind: 'conflict', currentProduct }),
    });
    await fillField('Retail price', '4');
    await fillField('Stock', '60');
    await view.pressControl('Save');
    await screen.findByText('Now 30 kg · yours 60 kg');
    return view;
  }

  it('replaces the current value when staff keep their own', async () => {
    const { pressControl, expectEdit } = await renderConflict();

    await pressControl('Save my values');

    expectEdit({
      values: { retailPriceSen: 400, stockQty: 60 },
      replacedValues: { retailPriceSen: 350, stockQty: 30 },
    });
  });

  it('keeps the other edits when staff take the current value', async () => {
    const { pressControl } = await renderConflict();

    await pressControl('Use the current values');

    expect(screen.getByLabelText('Stock')).toHaveDisplayValue('30');
    expect(screen.getByLabelText('Retail price')).toHaveDisplayValue('4.00');
  });
});

describe('photos', () => {
  async function pickPhotos(view: Awaited<ReturnType<typeof renderForm>>, base64Texts: string[]) {
    const photos = base64Texts.map((base64, index) => ({ uri: `file:///${index}.jpg`, base64 }));
    jest.mocked(view.services.pickPhotos).mockResolvedValue({ kind: 'ok', photos });
    await view.pressControl('Add photo');
    await view.pressControl('Choose from library');
  }

  it('saves uploaded photos in the chosen order', async () => {
    const view = await renderForm(buildProduct(), {
      ...SUCCEEDING_FUNCTIONS,
      uploadImage: ({ imageBase64 }) => ({ kind: 'ok', imageUrl: createImageUrl(imageBase64) }),
    });

    await pickPhotos(view, ['a', 'b']);
    await view.pressControl('Photo 2');
    await view.pressControl('Use as cover');
    await view.pressControl('Save');

    view.expectEdit({
      values: { imageUrls: [createImageUrl('b'), createImageUrl('a')] },
      replacedValues: { imageUrls: [] },
    });
  });

  it('keeps the photos of a failed upload for a retry', async () => {
    const view = await renderForm(buildProduct(), {});
    await pickPhotos(view, ['a']);
    expect(await screen.findByText('1 photo was not uploaded.')).toBeOnTheScreen();
    jest.mocked(view.services.callFunction).mockResolvedValue({ kind: 'ok', imageUrl: createImageUrl('a') });

    await view.pressControl('Retry');

    expect(await screen.findByRole('button', { name: 'Cover' })).toBeOnTheScreen();
  });

  it('refuses a photo above 10 MB without sending it', async () => {
    const view = await renderForm(buildProduct());

    await pickPhotos(view, ['a'.repeat(14_000_000)]);

    expect(await screen.findByText(/up to 10 MB/)).toBeOnTheScreen();
    expect(view.services.callFunction).not.toHaveBeenCalled();
  });
});

it('archives a product after confirmation', async () => {
  const { pressControl, services } = await renderForm(buildProduct());

  await pressControl('Archive product');
  await pressControl('Archive');

  expect(services.callFunction).toHaveBeenCalledWith('setProductActive', {
    productId: 'bayam',
    active: false,
  });
});

it('restores an archived product', async () => {
  const { pressControl, services } = await renderForm(buildProduct({ active: false, isVisible: false }));

  await pressControl('Restore');

  expect(services.callFunction).toHaveBeenCalledWith('setProductActive', {
    productId: 'bayam',
    active: true,
  });
});
