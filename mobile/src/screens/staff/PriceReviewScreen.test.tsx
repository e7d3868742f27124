import { createPublicationLine, type Product } from '@petik/domain';
import { buildProduct, buildUser } from '@petik/domain/testing';
import { fireEvent, screen } from '@testing-library/react-native';

import { publishRequestIdValue } from '../../store/priceSheet/draftValues';
import { renderScreen } from '../../testing';
import { buildDraftAction } from '../../testing/priceSheetBuilders';
import { PriceReviewScreen } from './PriceReviewScreen';

const bayam = buildProduct({
  retailPriceSen: 350,
  wholesalePriceSen: 280,
  stockQty: 40,
  volumeBreaks: [{ minQty: 30, priceSen: 250 }],
});

/** `texts` were typed into `bayam`, which has since become `currentProduct`. */
function renderReview(texts: Parameters<typeof buildDraftAction>[0][1], currentProduct: Product = bayam) {
  return renderScreen(PriceReviewScreen, {
    profile: buildUser({ role: 'staff' }),
    products: [currentProduct],
    actions: [buildDraftAction([bayam, texts])],
    functions: { publishPriceSheet: () => ({ kind: 'ok' }) },
  });
}

const getButton = (name: string) => screen.getByRole('button', { name });
const getPublishButton = () => getButton('Publish 1 product');

describe('PriceReviewScreen', () => {
  it('lists old and new prices, with the volume break that follows the wholesale price', async () => {
    await renderReview({ wholesalePriceSen: '3' });

    expect(screen.getAllByText(/^RM/).map(({ children }) => children[0])).toEqual(
      ['2.80', '3.00', '2.50', '2.70'].map((amount) => `RM\u00a0${amount}`),
    );
    expect(screen.getByText('From 30 kg')).toBeOnTheScreen();
  });

  it('publishes the changed cells, then empties the draft', async () => {
    const { user, services } = await renderReview({ retailPriceSen: '4', stockQty: '+20' });

    await user.press(getPublishButton());

    expect(services.callFunction).toHaveBeenCalledWith('publishPriceSheet', {
      requestId: expect.any(String),
      changes: [
        {
          productId: 'bayam',
          values: { retailPriceSen: 400 },
          replacedValues: { retailPriceSen: 350 },
          deliveredQty: 20,
          isLargeMoveConfirmed: false,
        },
      ],
    });
    expect(await screen.findByText('Nothing to publish')).toBeOnTheScreen();
  });

  it('locks Publish until a move of more than 50% is confirmed', async () => {
    const { user } = await renderReview({ retailPriceSen: '35' });
    expect(getPublishButton()).toBeDisabled();

    await user.press(screen.getByRole('checkbox', { name: 'Yes, this price is right' }));

    expect(getPublishButton()).toBeEnabled();
  });

  it('locks Publish until invalid tiers are corrected', async () => {
    const { user } = await renderReview({ wholesalePriceSen: '3.90' });
    expect(getPublishButton()).toBeDisabled();

    await user.press(getButton('Edit Amaranth'));
    await fireEvent.changeText(screen.getByLabelText('Wholesale for Amaranth'), '2.90');
    await user.press(getButton('Done'));

    expect(getPublishButton()).toBeEnabled();
  });

  it('keeps a conflicting count on request', async () => {
    const { user } = await renderReview({ stockQty: '55' }, { ...bayam, stockQty: 30 });
    expect(screen.getByText('Stock changed from 40 kg to 30 kg after you entered yours.')).toBeOnTheScreen();
    expect(getPublishButton()).toBeDisabled();

    await user.press(getButton('Keep mine'));

    expect(screen.getByText('55 kg')).toBeOnTheScreen();
    expect(getPublishButton()).toBeEnabled();
  });

  it('drops only the conflicting cell for "Use current"', async () => {
    const { user } = await renderReview({ retailPriceSen: '4', stockQty: '55' }, { ...bayam, stockQty: 30 });

    await user.press(getButton('Use current'));

    expect(screen.queryByText('55 kg')).toBeNull();
    expect(screen.getByText('RM 4.00')).toBeOnTheScreen();
  });

  it('keeps the draft when the server reports a conflict', async () => {
    const { user, services } = await renderReview({ retailPriceSen: '4' });
    jest.mocked(services.callFunction).mockResolvedValueOnce({
      kind: 'changesRejected',
      rejectedChanges: [{ productId: 'bayam', problem: { kind: 'conflict', fields: ['retailPriceSen'] } }],
    });

    await user.press(getPublishButton());

    expect(await screen.findByText(/Nothing was published/)).toBeOnTheScreen();
    expect(screen.getByText('RM 4.00')).toBeOnTheScreen();
  });

  it('shows a notice with Retry when staff save a price while offline, and resends only on Retry', async () => {
    const { user, services } = await renderReview({ retailPriceSen: '4' });
    const callFunction = jest.mocked(services.callFunction).mockResolvedValueOnce({ kind: 'networkError' });

    await user.press(getPublishButton());
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    expect(screen.getByText('RM 4.00')).toBeOnTheScreen();
    expect(callFunction).toHaveBeenCalledTimes(1);
    await user.press(retryButton);

    expect(await screen.findByText('Nothing to publish')).toBeOnTheScreen();
    expect(callFunction.mock.calls[1]).toEqual(callFunction.mock.calls[0]);
  });

  it('keeps only the later edits when an earlier attempt turns out to be published', async () => {
    const publishedProduct = { ...bayam, stockQty: 60 };
    const { user, services, store } = await renderReview(
      { retailPriceSen: '4', stockQty: '+20' },
      publishedProduct,
    );
    const line = createPublicationLine({
      previousProduct: bayam,
      product: publishedProduct,
      deliveredQty: 20,
    });
    jest.mocked(services.callFunction).mockResolvedValueOnce({ kind: 'alreadyPublished', lines: [line] });

    await user.press(getPublishButton());

    expect(await screen.findByText(/Your earlier attempt was published/)).toBeOnTheScreen();
    expect(screen.queryByText('20 kg delivered')).toBeNull();
    expect(screen.getByText('RM 4.00')).toBeOnTheScreen();
    expect(publishRequestIdValue.select(store.getState())).toBeNull();
  });

  it('restores a removed product with Undo', async () => {
    const { user } = await renderReview({ retailPriceSen: '4' });

    await user.press(getButton('Remove the changes to Amaranth'));
    await user.press(await screen.findByRole('button', { name: 'Undo' }));

    expect(screen.getByText('RM 4.00')).toBeOnTheScreen();
  });

  it('warns when a count is below the reserved quantity', async () => {
    await renderReview({ stockQty: '5' }, { ...bayam, reservedQty: 12 });

    expect(screen.getByText(/Less than the 12 kg held for orders/)).toBeOnTheScreen();
    expect(getPublishButton()).toBeEnabled();
  });
});
