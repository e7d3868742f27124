import { View } from 'react-native';

export function AddressFormScreen() {
  return <View />;
}
