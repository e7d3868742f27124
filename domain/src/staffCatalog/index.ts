export * from './contracts';
export * from './fieldEdit';
export * from './postcodeList';
export * from './productEdit';
export * from './productFields';
export * from './setupSteps';
export * from './shopFields';
