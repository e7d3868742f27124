import { View } from 'react-native';

export function StaffMoreScreen() {
  return <View />;
}
