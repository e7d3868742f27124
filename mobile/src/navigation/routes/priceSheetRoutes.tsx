export type PriceSheetParamList = Record<never, never>;

export const priceSheetScreens = <></>;
