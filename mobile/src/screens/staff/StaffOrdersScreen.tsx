import { View } from 'react-native';

export function StaffOrdersScreen() {
  return <View />;
}
