export * from './createFakeServices';
export * from './createTestStore';
export * from './renderScreen';
