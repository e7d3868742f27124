export type StaffShopParamList = Record<never, never>;

export const staffShopScreens = <></>;
