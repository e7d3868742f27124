export type QuickOrderParamList = Record<never, never>;

export const quickOrderScreens = <></>;
