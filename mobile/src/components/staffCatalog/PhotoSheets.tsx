import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';

import { useTranslation } from '../../i18n';
import { ListRow, Sheet } from '../ui';
import { moveItem } from './moveItem';
import type { PhotoSource } from './usePhotoUpload';

interface PhotoSourceSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onChoose: (source: PhotoSource) => void;
}

export function PhotoSourceSheet({ isOpen, onClose, onChoose }: PhotoSourceSheetProps) {
  const { t } = useTranslation();

  function chooseSource(source: PhotoSource) {
    onClose();
    onChoose(source);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('staffCatalog.photos.add')}>
      <ListRow icon={Camera} title={t('staffCatalog.photos.camera')} onPress={() => chooseSource('camera')} />
      <ListRow
        icon={Images}
        title={t('staffCatalog.photos.library')}
        onPress={() => chooseSource('library')}
      />
    </Sheet>
  );
}

interface PhotoActionsSheetProps {
  imageUrls: string[];
  /** Null closes the sheet. */
  index: number | null;
  onClose: () => void;
  onChange: (imageUrls: string[]) => void;
}

export function PhotoActionsSheet({
  imageUrls,
  index: openIndex,
  onClose,
  onChange,
}: PhotoActionsSheetProps) {
  const { t } = useTranslation();
  const index = openIndex ?? 0;

  function applyChange(newImageUrls: string[]) {
    onClose();
    onChange(newImageUrls);
  }
  const movePhoto = (toIndex: number) => applyChange(moveItem(imageUrls, index, toIndex));

  return (
    <Sheet
      isOpen={openIndex !== null}
      onClose={onClose}
      title={t('staffCatalog.photos.photo', { number: index + 1 })}
    >
      {index > 0 && (
        <ListRow icon={Star} title={t('staffCatalog.photos.makeCover')} onPress={() => movePhoto(0)} />
      )}
      {index > 1 && (
        <ListRow
          icon={ArrowLeft}
          title={t('staffCatalog.photos.moveEarlier')}
          onPress={() => movePhoto(index - 1)}
        />
      )}
      {index < imageUrls.length - 1 && (
        <ListRow
          icon={ArrowRight}
          title={t('staffCatalog.photos.moveLater')}
          onPress={() => movePhoto(index + 1)}
        />
      )}
      <ListRow
        icon={Trash}
        tone="danger"
        title={t('common.actions.remove')}
        onPress={() => applyChange(imageUrls.filter((_, otherIndex) => otherIndex !== index))}
      />
    </Sheet>
  );
}
