export * from './cartLine';
export * from './lineCheck';
export * from './linePrice';
export * from './priceTermsRules';
export * from './priceTiers';
export * from './suggestedQty';
