import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';

import type { RootStackParamList } from './types';

/** A link names its route: `petik://Tabs/Cart`, `petik://ProductDetail?productId=tomato`. */
export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['petik://'],
  getStateFromPath(path) {
    const state = getStateFromPath(path);
    if (!state || state.routes[0]?.name === 'Tabs') return state;
    // The tabs go underneath, so that Back has somewhere to return to.
    return { index: state.routes.length, routes: [{ name: 'Tabs' }, ...state.routes] };
  },
};
