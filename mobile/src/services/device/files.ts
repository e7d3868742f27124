import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { DeviceServices } from '../types';

export const shareFile: DeviceServices['shareFile'] = async ({ fileName, mimeType, content, encoding }) => {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  await file.write(content, { encoding });
  await shareAsync(file.uri, { mimeType });
};

export const pickFile: DeviceServices['pickFile'] = async ({ mimeTypes, maxByteCount }) => {
  const selection = await File.pickFileAsync({ mimeTypes });
  if (selection.canceled) return { kind: 'cancelled' };

  const file = selection.result;
  if (file.size > maxByteCount) return { kind: 'fileTooLarge' };
  return { kind: 'ok', fileName: file.name, base64: await file.base64() };
};
