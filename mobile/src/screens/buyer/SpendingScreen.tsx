import { View } from 'react-native';

export function SpendingScreen() {
  return <View />;
}
