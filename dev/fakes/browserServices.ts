import type { DeviceServices, SharedFile } from '../../mobile/src/services/types';
import { BrowserDatePicker } from './BrowserDatePicker';

function downloadFile({ fileName, mimeType, content, encoding }: SharedFile) {
  const link = document.createElement('a');
  link.download = fileName;
  link.href =
    encoding === 'base64'
      ? `data:${mimeType};base64,${content}`
      : URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.click();
}

function chooseFile(mimeTypes: string[]): Promise<File | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = mimeTypes.join(',');
  return new Promise((resolve) => {
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

function readBase64(file: File): Promise<string> {
  const reader = new FileReader();
  return new Promise((resolve, reject) => {
    reader.onload = () => resolve(String(reader.result).replace(/^data:[^,]*,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
}

/** Replaces what only a phone has. Sharing becomes a download. */
export const browserServices: Partial<DeviceServices> = {
  DatePicker: BrowserDatePicker,
  shareFile: async (file) => downloadFile(file),
  removeSharedFiles: async () => {},
  shareText: async (text) =>
    downloadFile({ fileName: 'shared.txt', mimeType: 'text/plain', content: text, encoding: 'utf8' }),
  async pickFile({ mimeTypes, maxByteCount }) {
    const file = await chooseFile(mimeTypes);
    if (!file) return { kind: 'cancelled' };
    if (file.size > maxByteCount) return { kind: 'fileTooLarge' };
    return { kind: 'ok', fileName: file.name, base64: await readBase64(file) };
  },
  watchConnectivity(listener) {
    const reportConnectivity = () => listener(navigator.onLine);
    reportConnectivity();
    addEventListener('online', reportConnectivity);
    addEventListener('offline', reportConnectivity);
    return () => {
      removeEventListener('online', reportConnectivity);
      removeEventListener('offline', reportConnectivity);
    };
  },
  openAppSettings: async () => console.info('A phone would open the app settings here.'),
};
