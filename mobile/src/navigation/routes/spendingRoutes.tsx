import { SpendingScreen } from '../../screens/buyer/SpendingScreen';
import { Stack } from '../Stack';

export type SpendingParamList = {
  Spending: undefined;
};

export const spendingScreens = (
  <>
    <Stack.Screen name="Spending" component={SpendingScreen} />
  </>
);
