import { View } from 'react-native';

export function StaffOrderDetailScreen() {
  return <View />;
}
