export * from './addressBook';
export * from './businessRules';
export * from './contracts';
export * from './formatPhoneNumber';
export * from './profileSchemas';
export * from './signInRules';
