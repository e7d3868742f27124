import { View } from 'react-native';

export function StaffBusinessesScreen() {
  return <View />;
}
