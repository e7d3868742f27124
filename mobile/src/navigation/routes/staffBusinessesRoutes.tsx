export type StaffBusinessesParamList = Record<never, never>;

export const staffBusinessesScreens = <></>;
