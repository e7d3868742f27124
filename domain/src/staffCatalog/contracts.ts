import { z } from 'zod';

import type { Product } from '../catalog/productSchema';
import { vettingStatusSchema } from '../catalog/supplierSchema';
import type { CallableContracts } from '../common/contract';
import { documentIdSchema, postcodeSchema } from '../common/fieldSchemas';
import { MAX_PHOTO_BYTES } from '../common/limits';
import type { PriceTermsProblem } from '../pricing/priceTermsRules';
import type { ShopSettings } from '../shop/shopSchemas';
import { productFieldsSchema } from './productFields';
import {
  categoryFieldsSchema,
  MAX_CATEGORY_COUNT,
  MAX_SERVICE_AREA_BATCH_SIZE,
  serviceAreaFieldsSchema,
  shopSettingsFieldsSchema,
  supplierFieldsSchema,
} from './shopFields';

const MAX_PHOTO_BASE64_LENGTH = Math.ceil(MAX_PHOTO_BYTES / 3) * 4;

/** Replaced values are only compared, so they need not satisfy the rules for new values. */
function createFieldEditSchema<Shape extends z.ZodRawShape>(
  fieldsSchema: z.ZodObject<Shape, z.core.$strict>,
) {
  return z
    .strictObject({ values: fieldsSchema.partial(), replacedValues: z.record(z.string(), z.unknown()) })
    .refine(
      ({ values, replacedValues }) => Object.keys(values).every((field) => field in replacedValues),
      'missingReplacedValue',
    );
}

function defineStaffContract<Shape extends z.ZodRawShape>(shape: Shape) {
  return { access: 'staff', requestSchema: z.strictObject(shape) } as const;
}

// The app chooses the ID of a new document, so a retried request cannot create a second one.
export const staffCatalogContracts = {
  createProduct: defineStaffContract({ productId: documentIdSchema, fields: productFieldsSchema }),
  updateProduct: defineStaffContract({
    requestId: documentIdSchema,
    productId: documentIdSchema,
    edit: createFieldEditSchema(productFieldsSchema),
  }),
  setProductActive: defineStaffContract({ productId: documentIdSchema, active: z.boolean() }),
  uploadImage: defineStaffContract({
    imageBase64: z.string().min(1, 'required').max(MAX_PHOTO_BASE64_LENGTH, 'tooLarge'),
  }),
  saveCategory: defineStaffContract({ categoryId: documentIdSchema, fields: categoryFieldsSchema }),
  reorderCategories: defineStaffContract({ categoryIds: z.array(documentIdSchema).max(MAX_CATEGORY_COUNT) }),
  deleteCategory: defineStaffContract({ categoryId: documentIdSchema }),
  saveSupplier: defineStaffContract({ supplierId: documentIdSchema, fields: supplierFieldsSchema }),
  setSupplierStatus: defineStaffContract({
    supplierId: documentIdSchema,
    vettingStatus: vettingStatusSchema,
  }),
  saveServiceAreas: defineStaffContract({
    serviceAreas: z.array(serviceAreaFieldsSchema).min(1).max(MAX_SERVICE_AREA_BATCH_SIZE, 'tooMany'),
  }),
  deleteServiceAreas: defineStaffContract({
    postcodes: z.array(postcodeSchema).min(1).max(MAX_SERVICE_AREA_BATCH_SIZE, 'tooMany'),
  }),
  updateShopSettings: defineStaffContract({ edit: createFieldEditSchema(shopSettingsFieldsSchema) }),
} as const satisfies CallableContracts;

export type SaveProductResult =
  | { kind: 'ok' }
  | { kind: 'conflict'; currentProduct: Product }
  | { kind: 'invalidTerms'; problem: PriceTermsProblem }
  | { kind: 'unitLocked' }
  | { kind: 'productNotFound' }
  | { kind: 'categoryNotFound' }
  | { kind: 'supplierNotFound' };

export interface StaffCatalogResults {
  createProduct: SaveProductResult;
  updateProduct: SaveProductResult;
  setProductActive: { kind: 'ok' } | { kind: 'productNotFound' } | { kind: 'supplierNotFound' };
  uploadImage: { kind: 'ok'; imageUrl: string } | { kind: 'unreadableImage' };
  saveCategory: { kind: 'ok' } | { kind: 'tooManyCategories' };
  reorderCategories: { kind: 'ok' };
  deleteCategory: { kind: 'ok' } | { kind: 'categoryInUse' };
  saveSupplier: { kind: 'ok' };
  setSupplierStatus: { kind: 'ok' } | { kind: 'supplierNotFound' };
  saveServiceAreas: { kind: 'ok' };
  deleteServiceAreas: { kind: 'ok' };
  updateShopSettings: { kind: 'ok' } | { kind: 'conflict'; currentSettings: ShopSettings };
}
