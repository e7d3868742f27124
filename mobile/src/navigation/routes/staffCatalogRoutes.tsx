import { StaffProductFormScreen } from '../../screens/staff/StaffProductFormScreen';
import { Stack } from '../Stack';

export type StaffCatalogParamList = {
  StaffProductForm: { productId?: string } | undefined;
};

export const staffCatalogScreens = (
  <>
    <Stack.Screen name="StaffProductForm" component={StaffProductFormScreen} />
  </>
);
