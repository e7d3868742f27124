import { View } from 'react-native';

export function StaffProductsScreen() {
  return <View />;
}
