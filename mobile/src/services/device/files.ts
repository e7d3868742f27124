import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { DeviceServices } from '../types';

const getSharedDirectory = () => new Directory(Paths.cache, 'shared');

/** The file outlives the share sheet, because the receiving app may read it later. */
export const shareFile: DeviceServices['shareFile'] = async ({ fileName, mimeType, content, encoding }) => {
  const file = new File(getSharedDirectory(), fileName);
  file.create({ overwrite: true, intermediates: true });
  await file.write(content, { encoding });
  await shareAsync(file.uri, { mimeType });
};

export const removeSharedFiles: DeviceServices['removeSharedFiles'] = async () => {
  const directory = getSharedDirectory();
  if (directory.exists) directory.delete();
};

export const pickFile: DeviceServices['pickFile'] = async ({ mimeTypes, maxByteCount }) => {
  const selection = await File.pickFileAsync({ mimeTypes });
  if (selection.canceled) return { kind: 'cancelled' };

  const file = selection.result;
  if (file.size > maxByteCount) return { kind: 'fileTooLarge' };
  return { kind: 'ok', fileName: file.name, base64: await file.base64() };
};
