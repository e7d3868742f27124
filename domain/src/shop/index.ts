export * from './deliverySlots';
export * from './shopSchemas';
