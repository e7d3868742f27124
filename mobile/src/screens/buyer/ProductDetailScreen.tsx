import { View } from 'react-native';

export function ProductDetailScreen() {
  return <View />;
}
