import { View } from 'react-native';

export function LanguagePickerScreen() {
  return <View />;
}
