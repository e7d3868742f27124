export * from './contracts';
export * from './orderSchema';
