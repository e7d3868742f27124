import Download from 'lucide-react-native/icons/download';
import { ActivityIndicator } from 'react-native';

import { useMutation } from '../../hooks/useMutation';
import { useTranslation } from '../../i18n';
import { useServices } from '../../services/ServicesContext';
import { sizes, useTheme } from '../../theme';
import { IconButton, showToast } from '../ui';
import { convertToSharedFile } from './convertToSharedFile';

/** Shares the CSV statement of `month` in the app's language. */
export function StatementButton({ month }: { month: string }) {
  const { t, locale, formatMonth } = useTranslation();
  const { colors } = useTheme();
  const { callFunction, shareFile } = useServices();
  const { submit, isSubmitting } = useMutation(
    async () => {
      const result = await callFunction('exportStatement', { month, locale });
      if (result.kind === 'ok') await shareFile(convertToSharedFile(result));
      return result;
    },
    ({ kind }) => {
      if (kind === 'noOrders') showToast({ message: t('spending.statement.noOrders'), tone: 'info' });
    },
  );

  if (isSubmitting) {
    const style = { width: sizes.control, height: sizes.control };
    return <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} style={style} />;
  }
  return (
    <IconButton
      icon={Download}
      label={t('spending.statement.export', { month: formatMonth(month) })}
      onPress={() => void submit()}
    />
  );
}
