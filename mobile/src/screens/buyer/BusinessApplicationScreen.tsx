import { View } from 'react-native';

export function BusinessApplicationScreen() {
  return <View />;
}
