import { BackHandler, TextInput } from 'react-native';

/** Supplies the React Native APIs that the app uses and react-native-web lacks. */
export function installBrowserShims() {
  // BottomSheetTextInput calls this on blur.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

  // A browser has no hardware back button, and react-native-web logs an error for each listener.
  Object.assign(BackHandler, { addEventListener: () => ({ remove() {} }) });
}
