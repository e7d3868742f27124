export * from './contracts';
export * from './draftCell';
export * from './draftRow';
export * from './importResult';
export * from './priceSheetChange';
export * from './publicationSchema';
export * from './reviewDraftRow';
