export * from './categorySchema';
export * from './images';
export * from './priceHistory';
export * from './productSchema';
export * from './qtySteps';
export * from './stock';
export * from './supplierSchema';
