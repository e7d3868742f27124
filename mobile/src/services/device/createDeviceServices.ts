import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import * as Clipboard from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { openBrowserAsync } from 'expo-web-browser';
import { AppState, Linking, Share } from 'react-native';

import type { DeviceServices } from '../types';
import { DatePicker } from './DatePicker';
import { pickFile, removeSharedFiles, shareFile } from './files';
import { pickPhotos } from './pickPhotos';

export function createDeviceServices(): DeviceServices {
  // The Firestore listener tells whether the server is reachable, so NetInfo need not poll a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    storage: AsyncStorage,
    // `isConnected` is null while the state is unknown, which must not count as offline.
    watchConnectivity: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
    onForeground(listener) {
      // iOS also passes through `inactive` for a system dialog, which is not a return from the background.
      let wasInBackground = AppState.currentState === 'background';
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active' && wasInBackground) listener();
        if (appState !== 'inactive') wasInBackground = appState === 'background';
      });
      return () => subscription.remove();
    },
    DatePicker,
    async shareText(text) {
      await Share.share({ message: text });
    },
    shareFile,
    removeSharedFiles,
    pickFile,
    pickPhotos,
    async copyText(text) {
      await Clipboard.setStringAsync(text);
    },
    getClipboardText: () => Clipboard.getStringAsync(),
    async openWebPage(url) {
      await openBrowserAsync(url);
    },
    openUrl: (url) => Linking.openURL(url),
    openAppSettings: () => Linking.openSettings(),
    getDeviceLanguageCodes: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
    createId: randomUUID,
  };
}
