import type { Category } from '@petik/domain';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';

import { useTranslation } from '../../i18n';
import { ProductThumbnail } from '../catalog/ProductThumbnail';
import { IconButton, ListRow, Row } from '../ui';

interface CategoryRowProps {
  category: Category;
  productCount: number;
  onPress: () => void;
  /** Replaces `onPress` with buttons that move the row. */
  reordering?: { isFirst: boolean; isLast: boolean; onMove: (offset: number) => void };
}

export function CategoryRow({ category, productCount, onPress, reordering }: CategoryRowProps) {
  const { t, localizeText } = useTranslation();
  const name = localizeText(category.names);

  return (
    <ListRow
      leading={<ProductThumbnail imageUrl={category.imageUrl} />}
      title={name}
      subtitle={t('staffCatalog.productCount', { count: productCount })}
      onPress={reordering ? undefined : onPress}
      trailing={
        reordering && (
          <Row>
            <IconButton
              icon={ArrowUp}
              label={t('staffShop.categories.moveUp', { name })}
              isDisabled={reordering.isFirst}
              onPress={() => reordering.onMove(-1)}
            />
            <IconButton
              icon={ArrowDown}
              label={t('staffShop.categories.moveDown', { name })}
              isDisabled={reordering.isLast}
              onPress={() => reordering.onMove(1)}
            />
          </Row>
        )
      }
    />
  );
}
