import { MAX_PRICE_SHEET_ROW_COUNT } from '@petik/domain';
import { shallowEqual } from 'react-redux';

import { useMutation } from '../../hooks/useMutation';
import { useTranslation } from '../../i18n';
import { useAppDispatch, useAppSelector, useAppStore } from '../../store';
import {
  selectBlockedCount,
  selectChangedCount,
  selectConflictingProductIds,
} from '../../store/priceSheet/draftSelectors';
import { resolveConflicts } from '../../store/priceSheet/draftThunks';
import { publishDraft } from '../../store/priceSheet/publishDraft';
import { Banner, Button, showToast, Text } from '../ui';

interface PublishFooterProps {
  onPublished: () => void;
  onRejected: () => void;
}

export function PublishFooter({ onPublished, onRejected }: PublishFooterProps) {
  const { t, formatNumber } = useTranslation();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const changedCount = useAppSelector(selectChangedCount);
  const blockedCount = useAppSelector(selectBlockedCount);
  const conflictingProductIds = useAppSelector(selectConflictingProductIds, shallowEqual);

  const { submit, isSubmitting } = useMutation(
    () => dispatch(publishDraft()),
    ({ kind }) => {
      if (kind === 'blocked') return;
      if (kind === 'tooManyRows') {
        showToast({
          tone: 'error',
          message: t('priceSheet.review.tooManyRows', { limit: formatNumber(MAX_PRICE_SHEET_ROW_COUNT) }),
        });
      } else if (kind === 'changesRejected') {
        showToast({ tone: 'error', message: t('priceSheet.review.rejected') });
        onRejected();
      } else if (selectChangedCount(store.getState()) > 0) {
        showToast({ message: t('priceSheet.review.partlyPublished') });
      } else {
        showToast({ tone: 'success', message: t('priceSheet.review.published') });
        onPublished();
      }
    },
  );

  return (
    <>
      {conflictingProductIds.length > 1 && (
        <Banner
          tone="warning"
          message={t('priceSheet.review.conflictCount', { count: conflictingProductIds.length })}
          action={{
            label: t('priceSheet.review.keepAllMine'),
            onPress: () => dispatch(resolveConflicts(conflictingProductIds, 'keepDraft')),
          }}
        />
      )}
      {blockedCount > 0 && (
        <Text role="status" variant="label" color="dangerText" align="center">
          {t('priceSheet.review.blocked', { count: blockedCount })}
        </Text>
      )}
      <Button
        label={t('priceSheet.review.publish', { count: changedCount })}
        isDisabled={blockedCount > 0}
        isLoading={isSubmitting}
        onPress={() => void submit()}
      />
    </>
  );
}
