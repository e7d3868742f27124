import { SearchScreen } from '../../screens/buyer/SearchScreen';
import { ProductDetailScreen } from '../../screens/buyer/ProductDetailScreen';
import { Stack } from '../Stack';

export type CatalogParamList = {
  Search: { opensFilterSheet?: boolean; categoryId?: string } | undefined;
  ProductDetail: { productId: string };
};

export const catalogScreens = (
  <>
    <Stack.Screen name="Search" component={SearchScreen} />
    <Stack.Screen name="ProductDetail" component={ProductDetailScreen} />
  </>
);
