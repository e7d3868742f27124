import { View } from 'react-native';

export function QuickOrderScreen() {
  return <View />;
}
