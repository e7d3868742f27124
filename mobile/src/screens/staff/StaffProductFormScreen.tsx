import { View } from 'react-native';

export function StaffProductFormScreen() {
  return <View />;
}
