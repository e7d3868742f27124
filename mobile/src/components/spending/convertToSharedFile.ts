import type { ExportedFile } from '@petik/domain';

import type { SharedFile } from '../../services/types';

export function convertToSharedFile({ fileName, mimeType, base64 }: ExportedFile): SharedFile {
  return { fileName, mimeType, content: base64, encoding: 'base64' };
}
