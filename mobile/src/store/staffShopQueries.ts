import { type ServiceArea, serviceAreaSchema, type Supplier, supplierSchema } from '@petik/domain';

import type { CollectionQuery } from '../services/types';

export const suppliersQuery: CollectionQuery<Supplier> = {
  path: 'suppliers',
  schema: supplierSchema,
  orderBy: [['name', 'asc']],
};

export const serviceAreasQuery: CollectionQuery<ServiceArea> = {
  path: 'serviceAreas',
  schema: serviceAreaSchema,
};
