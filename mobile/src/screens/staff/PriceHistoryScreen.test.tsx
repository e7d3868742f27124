import { createPublicationLine, type Publication } from '@petik/domain';
import { buildProduct, buildUser, TEST_NOW_MS } from '@petik/domain/testing';
import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../testing';
import { PriceHistoryScreen } from './PriceHistoryScreen';
import { PricePublicationScreen } from './PricePublicationScreen';

const profile = buildUser({ role: 'staff' });
const publication: Publication = {
  id: 'request-1',
  publishedAt: TEST_NOW_MS,
  publishedByUserId: 'test-user',
  publishedByName: 'Test Staff',
  productCount: 1,
  priceChangeCount: 1,
  stockChangeCount: 0,
};

describe('PriceHistoryScreen', () => {
  it('opens a publication from the list', async () => {
    const { user, navigationActions } = await renderScreen(PriceHistoryScreen, {
      profile,
      dataByPath: { priceSheetPublications: [publication] },
    });

    await user.press(await screen.findByRole('button', { name: /Test Staff · 1 price/ }));

    expect(navigationActions).toMatchObject([
      { payload: { name: 'PricePublication', params: { publicationId: 'request-1' } } },
    ]);
  });

  it('explains an empty history', async () => {
    await renderScreen(PriceHistoryScreen, { profile, dataByPath: { priceSheetPublications: [] } });

    expect(await screen.findByText('Nothing published yet')).toBeOnTheScreen();
  });
});

describe('PricePublicationScreen', () => {
  it('shows who published, and the old and new values', async () => {
    const line = createPublicationLine({
      previousProduct: buildProduct({ retailPriceSen: 350 }),
      product: buildProduct({ retailPriceSen: 400 }),
      deliveredQty: null,
    });

    await renderScreen(PricePublicationScreen, {
      profile,
      params: { publicationId: 'request-1' },
      dataByPath: {
        'priceSheetPublications/request-1': publication,
        'priceSheetPublications/request-1/pages': [{ id: '0', pageIndex: 0, lines: [line] }],
      },
    });

    expect(await screen.findByText('Test Staff · 1 product')).toBeOnTheScreen();
    expect(await screen.findByText('RM 3.50')).toBeOnTheScreen();
    expect(screen.getByText('RM 4.00')).toBeOnTheScreen();
  });
});
