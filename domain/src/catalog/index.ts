export * from './categorySchema';
export * from './images';
export * from './productSchema';
export * from './stock';
export * from './supplierSchema';
