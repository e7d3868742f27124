import { useTranslation } from '../../i18n';
import { useServices } from '../../services/ServicesContext';
import type { Category } from '@petik/domain';
import { Chip } from '../ui';

interface CategoryChipsProps {
  categories: Category[];
  selectedCategoryId: string | null;
  onSelect: (categoryId: string | null) => void;
  hasPictures?: boolean;
}

export function CategoryChips({
  categories,
  selectedCategoryId,
  onSelect,
  hasPictures = true,
}: CategoryChipsProps) {
  const { t, localizeText } = useTranslation();
  const { resolveImageUrl } = useServices();

  return (
    <>
      <Chip label={t('common.all')} isSelected={selectedCategoryId === null} onPress={() => onSelect(null)} />
      {categories.map(({ id, names, imageUrl }) => (
        <Chip
          key={id}
          label={localizeText(names)}
          picture={hasPictures && imageUrl !== null ? { uri: resolveImageUrl(imageUrl, 'grid') } : undefined}
          isSelected={id === selectedCategoryId}
          onPress={() => onSelect(id)}
        />
      ))}
    </>
  );
}
