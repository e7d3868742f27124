import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

// On Android the cross-platform functions run the vibrator, even when the user has turned touch feedback off.

export function playSelectionHaptic(): void {
  void (Platform.OS === 'android' ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick) : selectionAsync());
}

export function playImpactHaptic(): void {
  void (Platform.OS === 'android'
    ? performAndroidHapticsAsync(AndroidHaptics.Long_Press)
    : impactAsync(ImpactFeedbackStyle.Medium));
}
