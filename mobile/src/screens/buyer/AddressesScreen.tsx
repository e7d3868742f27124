import { View } from 'react-native';

export function AddressesScreen() {
  return <View />;
}
