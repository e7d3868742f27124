import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Search from 'lucide-react-native/icons/search';
import { useWindowDimensions } from 'react-native';

import { useTranslation } from '../../i18n';
import { Button, IconButton } from '../ui';

/** Below this, the title and a labelled button do not fit on one line. */
const MIN_LABELLED_WINDOW_WIDTH = 360;

export function QueueHeaderActions({
  onSearch,
  onOpenPickList,
}: {
  onSearch: () => void;
  onOpenPickList: () => void;
}) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const pickListProps = {
    icon: ClipboardList,
    label: t('staffOrders.pickList.title'),
    onPress: onOpenPickList,
  };

  return (
    <>
      <IconButton icon={Search} label={t('staffOrders.queue.search')} onPress={onSearch} />
      {width / fontScale >= MIN_LABELLED_WINDOW_WIDTH ? (
        <Button variant="secondary" size="small" {...pickListProps} />
      ) : (
        <IconButton {...pickListProps} />
      )}
    </>
  );
}
