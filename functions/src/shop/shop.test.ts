import { DEFAULT_SHOP_SETTINGS } from '@petik/domain';
import { buildServiceArea } from '@petik/domain/testing';
import { describe, expect, it } from 'vitest';

import { createTestBackend } from '../../test/support/testBackend';

async function setUpTest() {
  const backend = await createTestBackend();
  return {
    ...backend,
    staff: await backend.addUser({ role: 'staff' }),
    listAreas: async () =>
      (await backend.database.serviceAreas.get()).docs.map((snapshot) => snapshot.data()),
    getSettings: async () => (await backend.database.shopSettings.get()).data(),
  };
}

describe('service areas', () => {
  it('adds and updates many postcodes in one request', async () => {
    const { callFunction, staff, listAreas } = await setUpTest();
    const serviceAreas = [buildServiceArea({ postcode: '01000' }), buildServiceArea({ deliveryFeeSen: 0 })];

    await callFunction('saveServiceAreas', { serviceAreas }, staff);

    expect(await listAreas()).toEqual(serviceAreas);
  });

  it('saves nothing when one postcode is invalid', async () => {
    const { callFunction, staff, listAreas } = await setUpTest();
    const serviceAreas = [buildServiceArea({ postcode: '46000' }), buildServiceArea({ postcode: '1000' })];

    const result = await callFunction('saveServiceAreas', { serviceAreas }, staff);

    expect(result).toMatchObject({ kind: 'invalidRequest' });
    expect(await listAreas()).toEqual([buildServiceArea()]);
  });

  it('deletes postcodes, including one that is already gone', async () => {
    const { callFunction, staff, listAreas } = await setUpTest();

    await callFunction('deleteServiceAreas', { postcodes: ['47500', '46000'] }, staff);

    expect(await listAreas()).toEqual([]);
  });
});

describe('settings', () => {
  it('creates the document from the defaults on the first save', async () => {
    const { callFunction, staff, database, getSettings } = await setUpTest();
    await database.shopSettings.delete();
    const edit = { values: { phone: '012-345 6789' }, replacedValues: { phone: '' } };

    await callFunction('updateShopSettings', { edit }, staff);

    expect(await getSettings()).toEqual({ ...DEFAULT_SHOP_SETTINGS, phone: '+60123456789' });
  });

  it('reports a stale replaced value as a conflict', async () => {
    const { callFunction, staff, database, getSettings } = await setUpTest();
    await database.shopSettings.update({ closedDates: ['2027-02-06'] });
    const edit = { values: { closedDates: ['2027-03-10'] }, replacedValues: { closedDates: [] } };

    expect(await callFunction('updateShopSettings', { edit }, staff)).toMatchObject({ kind: 'conflict' });
    expect(await getSettings()).toMatchObject({ closedDates: ['2027-02-06'] });
  });
});
