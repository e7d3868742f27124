export * from './businessRules';
export * from './contracts';
export * from './profileSchemas';
export * from './signInRules';
