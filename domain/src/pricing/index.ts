export * from './cartAdditions';
export * from './cartLine';
export * from './cartSummary';
export * from './lineCheck';
export * from './linePrice';
export * from './priceTermsRules';
export * from './priceTiers';
export * from './suggestedQty';
