import type { ImportedPriceSheet } from '@petik/domain';
import { useState } from 'react';

import { OfflineBanner } from '../../components/app/OfflineBanner';
import { ImportForm } from '../../components/priceSheet/ImportForm';
import { ImportReport, type ImportReportProps } from '../../components/priceSheet/ImportReport';
import { Button, Screen, useDiscardGuard } from '../../components/ui';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../store';
import { selectChangedCount } from '../../store/priceSheet/draftSelectors';
import { mergeImportedChanges } from '../../store/priceSheet/draftThunks';

export function PriceImportScreen({ navigation }: ScreenProps<'PriceImport'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const draftCount = useAppSelector(selectChangedCount);
  const [pastedText, setPastedText] = useState('');
  const [report, setReport] = useState<ImportReportProps | null>(null);
  const { discardSheet, allowRemoval } = useDiscardGuard(report === null && pastedText.trim() !== '');

  function openReview() {
    allowRemoval();
    navigation.replace('PriceReview');
  }

  function handleImported(sheet: ImportedPriceSheet) {
    const changedCount = dispatch(mergeImportedChanges(sheet.changes));
    const hasSkippedInput = sheet.errors.length > 0 || sheet.ignoredHeaders.length > 0;
    if (changedCount > 0 && !hasSkippedInput) openReview();
    else setReport({ sheet, changedCount });
  }

  const screenProps = { title: t('priceImport.title'), onBack: navigation.goBack };
  if (!report) {
    return (
      <Screen {...screenProps} banner={<OfflineBanner />}>
        <ImportForm pastedText={pastedText} onChangePastedText={setPastedText} onImported={handleImported} />
        {discardSheet}
      </Screen>
    );
  }

  return (
    <Screen
      {...screenProps}
      body="fixed"
      footer={
        <>
          {draftCount > 0 && (
            <Button label={t('priceSheet.reviewChanges', { count: draftCount })} onPress={openReview} />
          )}
          <Button variant="secondary" label={t('priceImport.importAgain')} onPress={() => setReport(null)} />
        </>
      }
    >
      <ImportReport {...report} />
    </Screen>
  );
}
