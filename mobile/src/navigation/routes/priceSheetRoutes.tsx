import { PriceHistoryScreen } from '../../screens/staff/PriceHistoryScreen';
import { PriceImportScreen } from '../../screens/staff/PriceImportScreen';
import { PricePublicationScreen } from '../../screens/staff/PricePublicationScreen';
import { PriceReviewScreen } from '../../screens/staff/PriceReviewScreen';
import { Stack } from '../Stack';

export type PriceSheetParamList = {
  PriceReview: undefined;
  PriceImport: undefined;
  PriceHistory: undefined;
  PricePublication: { publicationId: string };
};

export const priceSheetScreens = (
  <>
    <Stack.Screen name="PriceReview" component={PriceReviewScreen} />
    <Stack.Screen name="PriceImport" component={PriceImportScreen} />
    <Stack.Screen name="PriceHistory" component={PriceHistoryScreen} />
    <Stack.Screen name="PricePublication" component={PricePublicationScreen} />
  </>
);
