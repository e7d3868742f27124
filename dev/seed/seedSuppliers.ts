import type { Supplier } from '@petik/domain';
import { buildSupplier } from '@petik/domain/testing';

const VETTED_AT = Date.parse('2026-06-01');

function buildSeedSupplier(fields: Partial<Supplier>): Supplier {
  return buildSupplier({ vettedAt: VETTED_AT, ...fields });
}

const HIGHLAND_FARM = buildSeedSupplier({ id: 'bukit-hijau', name: 'Ladang Bukit Hijau' });
const LOWLAND_FARM = buildSeedSupplier({
  id: 'sungai-segar',
  name: 'Kebun Sungai Segar',
  origin: 'Bidor, Perak',
});
const WHOLESALER = buildSeedSupplier({
  id: 'borong-contoh',
  name: 'Borong Contoh',
  origin: 'Selayang, Selangor',
});

export const SEED_SUPPLIERS = [
  HIGHLAND_FARM,
  LOWLAND_FARM,
  WHOLESALER,
  buildSeedSupplier({
    id: 'tani-baharu',
    name: 'Tani Baharu',
    origin: 'Simpang Renggam, Johor',
    vettingStatus: 'pending',
    vettedAt: null,
  }),
  buildSeedSupplier({
    id: 'kebun-lama',
    name: 'Kebun Lama',
    origin: 'Lojing, Kelantan',
    vettingStatus: 'suspended',
  }),
];

const SUPPLIER_BY_CATEGORY_ID: Record<string, Supplier> = {
  leafy: HIGHLAND_FARM,
  brassica: HIGHLAND_FARM,
  fruiting: HIGHLAND_FARM,
  mushroom: HIGHLAND_FARM,
  root: WHOLESALER,
  allium: WHOLESALER,
};

export function getSeedSupplier(categoryId: string): Supplier {
  return SUPPLIER_BY_CATEGORY_ID[categoryId] ?? LOWLAND_FARM;
}
