import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
} from 'expo-image-picker';

import type { DeviceServices } from '../types';

/** With `base64`, the picker returns JPEG data whatever the original format, HEIC included. */
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: 'images', quality: 0.8, base64: true };

export const pickPhotos: DeviceServices['pickPhotos'] = async ({ source, maxCount }) => {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    return { kind: 'permissionDenied' };
  }

  const selection =
    source === 'camera'
      ? await launchCameraAsync(PICKER_OPTIONS)
      : await launchImageLibraryAsync({
          ...PICKER_OPTIONS,
          allowsMultipleSelection: maxCount > 1,
          selectionLimit: maxCount,
        });
  if (selection.canceled) return { kind: 'cancelled' };

  const photos = selection.assets.slice(0, maxCount).map(({ uri, base64 }) => {
    if (!base64) throw new Error(`The image picker returned no base64 data for uri "${uri}"`);
    return { uri, base64 };
  });
  return { kind: 'ok', photos };
};
