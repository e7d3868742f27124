export * from './addressSchema';
export * from './businessSchemas';
export * from './userSchemas';
