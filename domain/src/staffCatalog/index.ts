export * from './contracts';
export * from './fieldEdit';
export * from './productEdit';
export * from './productFields';
