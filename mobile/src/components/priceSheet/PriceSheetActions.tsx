import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { useMutation } from '../../hooks/useMutation';
import { useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation/hooks';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store';
import { selectChangedCount } from '../../store/priceSheet/draftSelectors';
import { discardDraft } from '../../store/priceSheet/draftThunks';
import { HeaderButton } from '../app/HeaderButton';
import { ConfirmSheet, IconButton, ListRow, Sheet } from '../ui';

/** The header's Import button, and the menu with export, history and discarding the draft. */
export function PriceSheetActions() {
  const { t, locale } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { callFunction, shareFile } = useServices();
  const hasDraft = useAppSelector(selectChangedCount) > 0;
  const [openSheet, setOpenSheet] = useState<'menu' | 'discard' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const exportMutation = useMutation(async () => {
    const result = await callFunction('exportPriceSheet', { locale });
    closeSheet();
    if (result.kind === 'ok') {
      const { fileName, mimeType, base64 } = result;
      await shareFile({ fileName, mimeType, content: base64, encoding: 'base64' });
    }
    return result;
  });

  return (
    <>
      <HeaderButton
        icon={FileUp}
        label={t('priceImport.action')}
        onPress={() => navigation.navigate('PriceImport')}
      />
      <IconButton icon={Ellipsis} label={t('priceSheet.moreActions')} onPress={() => setOpenSheet('menu')} />
      <Sheet title={t('priceSheet.moreActions')} isOpen={openSheet === 'menu'} onClose={closeSheet}>
        <ListRow
          icon={FileDown}
          title={t('priceSheet.export.action')}
          subtitle={t('priceSheet.export.subtitle')}
          trailing={
            exportMutation.isSubmitting ? <ActivityIndicator aria-label={t('common.loading')} /> : undefined
          }
          onPress={() => void exportMutation.submit()}
        />
        <ListRow
          icon={CalendarClock}
          title={t('priceSheet.history.title')}
          subtitle={t('priceSheet.history.subtitle')}
          onPress={() => {
            closeSheet();
            navigation.navigate('PriceHistory');
          }}
        />
        {hasDraft && (
          <ListRow
            icon={CircleX}
            tone="danger"
            title={t('priceSheet.discard.action')}
            onPress={() => setOpenSheet('discard')}
          />
        )}
      </Sheet>
      <ConfirmSheet
        isDestructive
        title={t('priceSheet.discard.title')}
        message={t('priceSheet.discard.message')}
        confirmLabel={t('common.discard.confirm')}
        isOpen={openSheet === 'discard'}
        onClose={closeSheet}
        onConfirm={() => {
          dispatch(discardDraft());
          closeSheet();
        }}
      />
    </>
  );
}
