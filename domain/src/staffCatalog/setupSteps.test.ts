import { expect, it } from 'vitest';

import { DEFAULT_SHOP_SETTINGS } from '../shop/shopSchemas';
import { buildServiceArea, buildSupplier } from '../testing';
import { getSetupProgress } from './setupSteps';

const EMPTY_SHOP = {
  settings: DEFAULT_SHOP_SETTINGS,
  suppliers: [],
  categoryCount: 0,
  products: [],
  serviceAreas: [],
};

it('has no step done in a new deployment', () => {
  expect(Object.values(getSetupProgress(EMPTY_SHOP))).not.toContain(true);
});

it('does not count a pending supplier', () => {
  const suppliers = [buildSupplier({ vettingStatus: 'pending' })];

  expect(getSetupProgress({ ...EMPTY_SHOP, suppliers }).supplier).toBe(false);
});

it('counts cash on delivery in an active area as a payment method', () => {
  const serviceAreas = [buildServiceArea({ active: true, codAllowed: true })];

  expect(getSetupProgress({ ...EMPTY_SHOP, serviceAreas }).payment).toBe(true);
});
