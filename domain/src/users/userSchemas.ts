import { z } from 'zod';

import { timestampSchema } from '../common/fieldSchemas';
import { localeSchema } from '../common/locale';

export const roleSchema = z.enum(['consumer', 'business', 'staff']);
export type Role = z.infer<typeof roleSchema>;

/** `users/{id}`; `id` and `authId` are both the Auth uid. The email is held by Auth only. */
export const userSchema = z.object({
  id: z.string(),
  authId: z.string(),
  role: roleSchema,
  name: z.string(),
  phone: z.string(),
  locale: localeSchema,
  pushEnabled: z.boolean(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

/** `users/{userId}/favorites/{productId}` */
export const favoriteSchema = z.object({ productId: z.string() });
export type Favorite = z.infer<typeof favoriteSchema>;

export const devicePlatformSchema = z.enum(['ios', 'android']);

/** `deviceTokens/{SHA-256 of token}` */
export const deviceTokenSchema = z.object({
  userId: z.string(),
  token: z.string(),
  platform: devicePlatformSchema,
});
export type DeviceToken = z.infer<typeof deviceTokenSchema>;
