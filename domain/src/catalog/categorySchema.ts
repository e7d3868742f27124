import { z } from 'zod';

import { localizedTextSchema } from '../common/locale';

/** `categories/{id}` */
export const categorySchema = z.object({
  id: z.string(),
  names: localizedTextSchema,
  sortOrder: z.number(),
  /** Relative to the Functions origin. */
  imageUrl: z.string().nullable(),
});
export type Category = z.infer<typeof categorySchema>;
