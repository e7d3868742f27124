import { PUBLICATIONS_PATH, type PriceSheetField, type Product } from '@petik/domain';

import { database, type AppWindow, type TestData, type TestUser } from '../support';

export function deletePublicationsAfterTest(data: TestData, staff: TestUser): void {
  data.addCleanup(async () => {
    const publications = database.firestore
      .collection(PUBLICATIONS_PATH)
      .where('publishedByUserId', '==', staff.id);
    for (const { ref } of (await publications.get()).docs) data.deleteAfterTest(ref.path);
  });
}

/** Actions on the price sheet screens of a staff window. */
export function createPriceSheetPage({ page, t, localizeText }: AppWindow) {
  function getCell(product: Product, field: PriceSheetField) {
    const labelValues = {
      name: localizeText(product.names),
      field: t(`priceSheet.fields.${field}`),
      value: '',
    };
    return page.getByRole('button', { name: t('priceSheet.cellLabel', labelValues) });
  }

  const clickButton = (name: string) => page.getByRole('button', { name, exact: true }).click();

  return {
    getCell,
    clickButton,
    searchProduct: (product: Product) => page.getByRole('searchbox').fill(localizeText(product.names)),
    openReview: (count: number) => clickButton(t('priceSheet.reviewChanges', { count })),

    async typeCell(product: Product, field: PriceSheetField, text: string) {
      await getCell(product, field).click();
      await page.getByRole('textbox').fill(text);
    },

    async chooseFile(buffer: Buffer) {
      const fileChooserPromise = page.waitForEvent('filechooser');
      await clickButton(t('priceImport.chooseFile'));
      await (
        await fileChooserPromise
      ).setFiles({ name: 'prices', mimeType: 'application/octet-stream', buffer });
    },
  };
}
