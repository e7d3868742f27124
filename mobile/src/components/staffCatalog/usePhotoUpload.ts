import { MAX_PHOTO_BYTES } from '@petik/domain';
import { useState } from 'react';

import { useTranslation } from '../../i18n';
import { useServices } from '../../services/ServicesContext';
import type { PickedPhoto } from '../../services/types';
import { showToast, useFailureToast } from '../ui';

const BYTES_PER_BASE64_CHARACTER = 3 / 4;
const BYTES_PER_MEGABYTE = 1024 * 1024;

export type PhotoSource = 'camera' | 'library';
export type PhotoUpload = ReturnType<typeof usePhotoUpload>;

/** Uploads picked photos one at a time, in order. Those that fail stay pending until retried or discarded. */
export function usePhotoUpload(onUploaded: (imageUrl: string) => void) {
  const { t } = useTranslation();
  const { callFunction, pickPhotos, openAppSettings, crashReporter } = useServices();
  const showFailureToast = useFailureToast();
  const [pendingPhotos, setPendingPhotos] = useState<PickedPhoto[]>([]);
  const [progress, setProgress] = useState<{ number: number; total: number } | null>(null);

  async function uploadPhotos(photos: PickedPhoto[]) {
    for (const [index, photo] of photos.entries()) {
      setPendingPhotos(photos.slice(index));
      setProgress({ number: index + 1, total: photos.length });
      const result = await callFunction('uploadImage', { imageBase64: photo.base64 });
      if (result.kind === 'ok') onUploaded(result.imageUrl);
      else if (result.kind === 'unreadableImage')
        showToast({ tone: 'error', message: t('staffCatalog.photos.unreadable') });
      else {
        setProgress(null);
        return showFailureToast(result);
      }
    }
    setPendingPhotos([]);
    setProgress(null);
  }

  async function pickAndUpload(source: PhotoSource, maxCount: number) {
    const result = await pickPhotos({ source, maxCount });
    if (result.kind === 'permissionDenied') {
      const action = { label: t('staffCatalog.photos.openSettings'), onPress: () => void openAppSettings() };
      showToast({ tone: 'error', message: t('staffCatalog.photos.cameraDenied'), action });
    }
    if (result.kind !== 'ok') return;

    const photos = result.photos.filter(
      ({ base64 }) => base64.length * BYTES_PER_BASE64_CHARACTER <= MAX_PHOTO_BYTES,
    );
    if (photos.length < result.photos.length) {
      const megabytes = MAX_PHOTO_BYTES / BYTES_PER_MEGABYTE;
      showToast({ tone: 'error', message: t('staffCatalog.photos.tooLarge', { megabytes }) });
    }
    await uploadPhotos(photos);
  }

  return {
    pendingPhotos,
    progress,
    addPhotos: (source: PhotoSource, maxCount: number) =>
      void pickAndUpload(source, maxCount).catch((error: unknown) => {
        crashReporter.record(error);
        showToast({ tone: 'error', message: t('staffCatalog.photos.unreadable') });
      }),
    retryUpload: () => void uploadPhotos(pendingPhotos),
    discardPending: () => setPendingPhotos([]),
  };
}
