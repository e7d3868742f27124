import { View } from 'react-native';

export function StaffPricesScreen() {
  return <View />;
}
