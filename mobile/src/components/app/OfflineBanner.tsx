import { getMalaysiaDate } from '@petik/domain';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet } from 'react-native';

import { useServerNow } from '../../hooks/useServerNow';
import { useTranslation } from '../../i18n';
import {
  retryConnection,
  selectCatalogUpdatedAt,
  selectHasListenerFailed,
  selectIsOffline,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import { spacing } from '../../theme';
import { Banner } from '../ui';

function StalePricesBanner({ isInPanel }: { isInPanel: boolean }) {
  const { t, formatTime, formatDateTime } = useTranslation();
  const dispatch = useAppDispatch();
  const updatedAt = useAppSelector(selectCatalogUpdatedAt);
  const hasListenerFailed = useAppSelector(selectHasListenerFailed);
  const nowMs = useServerNow();

  const formatUpdateTime = (timeMs: number) =>
    getMalaysiaDate(timeMs) === getMalaysiaDate(nowMs)
      ? formatTime(timeMs)
      : formatDateTime(timeMs, 'dayMonth');

  return (
    <Banner
      tone="warning"
      icon={WifiOff}
      message={t('common.offline.pricesMayHaveChanged')}
      detail={
        updatedAt === null || hasListenerFailed
          ? undefined
          : t('common.offline.updatedAt', { time: formatUpdateTime(updatedAt) })
      }
      action={
        hasListenerFailed
          ? { label: t('common.actions.retry'), onPress: () => dispatch(retryConnection()) }
          : undefined
      }
      style={!isInPanel && styles.banner}
    />
  );
}

/** Renders nothing while the data is live. `hasPrices` selects the warning for a screen with catalog prices. */
export function OfflineBanner({
  hasPrices = false,
  isInPanel = false,
}: {
  hasPrices?: boolean;
  isInPanel?: boolean;
}) {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const hasListenerFailed = useAppSelector(selectHasListenerFailed);

  if (hasPrices) return isOffline || hasListenerFailed ? <StalePricesBanner isInPanel={isInPanel} /> : null;
  return isOffline ? (
    <Banner
      tone="warning"
      icon={WifiOff}
      message={t('common.offline.title')}
      style={!isInPanel && styles.banner}
    />
  ) : null;
}

const styles = StyleSheet.create({ banner: { marginTop: spacing.sm, marginHorizontal: spacing.sm } });
