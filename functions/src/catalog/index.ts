import { createCallable } from '../core/createCallable';
import type { Dependencies } from '../core/dependencies';
import { createProduct } from './createProduct';
import { deleteCategory } from './deleteCategory';
import { reorderCategories } from './reorderCategories';
import { saveCategory } from './saveCategory';
import { saveSupplier } from './saveSupplier';
import { setProductActive } from './setProductActive';
import { setSupplierStatus } from './setSupplierStatus';
import { updateProduct } from './updateProduct';

/** The dictionaries that generate aliases need more than the default 256 MiB. */
const ALIAS_OPTIONS = { memory: '512MiB' } as const;

export function createStaffCatalogFunctions(dependencies: Dependencies) {
  return {
    createProduct: createCallable(dependencies, 'createProduct', createProduct, ALIAS_OPTIONS),
    updateProduct: createCallable(dependencies, 'updateProduct', updateProduct, ALIAS_OPTIONS),
    setProductActive: createCallable(dependencies, 'setProductActive', setProductActive),
    saveCategory: createCallable(dependencies, 'saveCategory', saveCategory),
    reorderCategories: createCallable(dependencies, 'reorderCategories', reorderCategories),
    deleteCategory: createCallable(dependencies, 'deleteCategory', deleteCategory),
    saveSupplier: createCallable(dependencies, 'saveSupplier', saveSupplier),
    setSupplierStatus: createCallable(dependencies, 'setSupplierStatus', setSupplierStatus),
  };
}
