import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { RootStackParamList, TabName } from './types';

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RootStackParamList>>();
}

/** Returns a function that closes any screens above the tabs and selects a tab. */
export function useOpenTab() {
  const navigation = useAppNavigation();
  return (tabName: TabName) => navigation.navigate('Tabs', { screen: tabName }, { pop: true });
}
