import { z } from 'zod';

/** `serviceAreas/{postcode}` */
export const serviceAreaSchema = z.object({
  postcode: z.string(),
  town: z.string(),
  active: z.boolean(),
  codAllowed: z.boolean(),
  deliveryFeeSen: z.number(),
});
export type ServiceArea = z.infer<typeof serviceAreaSchema>;

export const SHOP_SETTINGS_PATH = 'settings/shop';

/** `settings/shop`. Until staff first save it, the document is absent and `DEFAULT_SHOP_SETTINGS` applies. */
export const shopSettingsSchema = z.object({
  shopName: z.string(),
  regNo: z.string(),
  phone: z.string(),
  email: z.string(),
  address: z.string(),
  /** `HH:mm-HH:mm` ranges, by start time. */
  deliveryWindows: z.array(z.string()),
  closedDates: z.array(z.string()),
  bankAccount: z
    .object({ bankName: z.string(), accountName: z.string(), accountNumber: z.string() })
    .nullable(),
  duitNowQrPayload: z.string().nullable(),
  paymentPageUrl: z.string().nullable(),
  /** The `HH:mm-HH:mm` range in which staff confirm payments by hand. */
  paymentConfirmationHours: z.string(),
});
export type ShopSettings = z.infer<typeof shopSettingsSchema>;

export const DEFAULT_SHOP_SETTINGS: ShopSettings = {
  shopName: 'Petik',
  regNo: '',
  phone: '',
  email: '',
  address: '',
  deliveryWindows: [],
  closedDates: [],
  bankAccount: null,
  duitNowQrPayload: null,
  paymentPageUrl: null,
  paymentConfirmationHours: '08:00-18:00',
};
