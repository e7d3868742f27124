import { buildServiceArea, buildShopSettings } from '@petik/domain/testing';

import type { Database } from '../../functions/src/core/database';

const SERVICE_AREAS = [
  { postcode: '47500', town: 'Subang Jaya' },
  { postcode: '47600', town: 'Subang Jaya' },
  { postcode: '46000', town: 'Petaling Jaya' },
  { postcode: '47300', town: 'Petaling Jaya' },
  { postcode: '47400', town: 'Petaling Jaya' },
  { postcode: '50450', town: 'Kuala Lumpur', deliveryFeeSen: 600 },
  { postcode: '59100', town: 'Kuala Lumpur', deliveryFeeSen: 600 },
  { postcode: '47100', town: 'Puchong' },
  { postcode: '40000', town: 'Shah Alam', deliveryFeeSen: 1000, codAllowed: false },
  { postcode: '43000', town: 'Kajang', deliveryFeeSen: 1200, codAllowed: false },
  { postcode: '63000', town: 'Cyberjaya', deliveryFeeSen: 1200, codAllowed: false },
  { postcode: '41000', town: 'Klang', deliveryFeeSen: 1200, active: false },
].map(buildServiceArea);

export async function seedShop(database: Database, paymentPageUrl: string): Promise<void> {
  const settings = buildShopSettings({
    shopName: 'Petik Sdn Bhd',
    regNo: '202601000000',
    phone: '+60321000000',
    email: 'shop@example.com',
    address: '1 Jalan Contoh, 68100 Batu Caves, Selangor',
    // Shaped like a DuitNow payload; it names no real account.
    duitNowQrPayload:
      '00020201021126340014A000000615000101060000000202005204549953034585802MY5913PETIK SDN BHD6012KUALA LUMPUR6304E80B',
    paymentPageUrl,
  });

  const batch = database.firestore.batch().set(database.shopSettings, settings);
  for (const serviceArea of SERVICE_AREAS)
    batch.set(database.serviceAreas.doc(serviceArea.postcode), serviceArea);
  await batch.commit();
}
