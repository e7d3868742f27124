import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootStackParamList } from './types';

/** Navigates from outside a screen, such as on a tapped push. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
