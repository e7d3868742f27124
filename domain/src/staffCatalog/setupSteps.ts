import type { Product } from '../catalog/productSchema';
import type { Supplier } from '../catalog/supplierSchema';
import type { ServiceArea, ShopSettings } from '../shop/shopSchemas';

export const SETUP_STEPS = [
  'shopDetails',
  'supplier',
  'category',
  'product',
  'serviceArea',
  'deliveryWindow',
  'payment',
] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

/** Returns, for each thing that a shop needs before it can take an order, whether it exists. */
export function getSetupProgress(shop: {
  settings: ShopSettings;
  suppliers: Supplier[];
  categoryCount: number;
  products: Pick<Product, 'isVisible'>[];
  serviceAreas: ServiceArea[];
}): Record<SetupStep, boolean> {
  const { settings } = shop;
  const activeAreas = shop.serviceAreas.filter((area) => area.active);
  const hasOnlinePayment = Boolean(
    settings.bankAccount ?? settings.duitNowQrPayload ?? settings.paymentPageUrl,
  );
  return {
    shopDetails: settings.phone !== '' || settings.email !== '',
    supplier: shop.suppliers.some((supplier) => supplier.vettingStatus === 'approved'),
    category: shop.categoryCount > 0,
    product: shop.products.some((product) => product.isVisible),
    serviceArea: activeAreas.length > 0,
    deliveryWindow: settings.deliveryWindows.length > 0,
    payment: hasOnlinePayment || activeAreas.some((area) => area.codAllowed),
  };
}
