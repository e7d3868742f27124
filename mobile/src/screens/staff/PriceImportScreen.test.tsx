import type { ImportedPriceSheet, ImportResult } from '@petik/domain';
import { buildProduct, buildUser } from '@petik/domain/testing';
import { fireEvent, screen } from '@testing-library/react-native';

import { priceDraftValue } from '../../store/priceSheet/draftValues';
import { renderScreen } from '../../testing';
import { PriceImportScreen } from './PriceImportScreen';

const PASTE_LABEL = 'Rows, with the header row first';
const IMPORTED_SHEET: ImportedPriceSheet = {
  kind: 'ok',
  changes: [{ productId: 'bayam', retailPriceSen: 400 }],
  errors: [],
  ignoredHeaders: [],
};

async function renderImport(result: ImportResult) {
  const view = await renderScreen(PriceImportScreen, {
    profile: buildUser({ role: 'staff' }),
    products: [buildProduct({ retailPriceSen: 350 })],
    functions: { importPriceSheet: () => result },
  });
  jest
    .mocked(view.services.pickFile)
    .mockResolvedValue({ kind: 'ok', fileName: 'prices.csv', base64: 'AA==' });
  return {
    ...view,
    chooseFile: () => view.user.press(screen.getByRole('button', { name: 'Choose a file' })),
  };
}

describe('PriceImportScreen', () => {
  it('adds a file without errors to the draft and opens the review', async () => {
    const { chooseFile, store, navigationActions } = await renderImport(IMPORTED_SHEET);

    await chooseFile();

    expect(priceDraftValue.select(store.getState()).bayam?.cells).toEqual({
      retailPriceSen: { text: '4.00', replacedValue: 350 },
    });
    expect(navigationActions).toMatchObject([{ type: 'REPLACE', payload: { name: 'PriceReview' } }]);
  });

  it('lists skipped rows and columns before the review', async () => {
    const { chooseFile } = await renderImport({
      ...IMPORTED_SHEET,
      errors: [{ rowNumber: 7, errorCode: 'unreadableNumber', productText: 'Tomato', cellText: 'ask' }],
      ignoredHeaders: ['Stcok'],
    });

    await chooseFile();

    expect(await screen.findByText('Row 7')).toBeOnTheScreen();
    expect(screen.getByText('“ask” is not a number we can read.')).toBeOnTheScreen();
    expect(screen.getByText('Columns not read: Stcok')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Review 1 changed product' })).toBeOnTheScreen();
  });

  it('says how to save a file that cannot be decoded', async () => {
    const { chooseFile } = await renderImport({
      kind: 'fileRejected',
      errorCode: 'undecodableFile',
      rowNumber: null,
    });

    await chooseFile();

    expect(await screen.findByText(/Save As.*CSV UTF-8/)).toBeOnTheScreen();
  });

  it('refuses a file above 2 MB without uploading it', async () => {
    const { chooseFile, services } = await renderImport(IMPORTED_SHEET);
    jest.mocked(services.pickFile).mockResolvedValue({ kind: 'fileTooLarge' });

    await chooseFile();

    expect(await screen.findByText(/larger than 2 MB/)).toBeOnTheScreen();
    expect(services.callFunction).not.toHaveBeenCalled();
  });

  it('keeps pasted rows that have no header', async () => {
    const { user } = await renderImport({
      kind: 'fileRejected',
      errorCode: 'headerNotFound',
      rowNumber: null,
    });

    await fireEvent.changeText(screen.getByLabelText(PASTE_LABEL), 'Bayam,4');
    await user.press(screen.getByRole('button', { name: 'Read rows' }));

    expect(await screen.findByText(/No header row found/)).toBeOnTheScreen();
    expect(screen.getByLabelText(PASTE_LABEL)).toHaveDisplayValue('Bayam,4');
  });
});
