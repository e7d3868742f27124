export * from './builders';
export * from './orderBuilders';
