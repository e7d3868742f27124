import Copy from 'lucide-react-native/icons/copy';

import { useTranslation } from '../../i18n';
import { useServices } from '../../services/ServicesContext';
import { useDeviceAction } from '../orders/useDeviceAction';
import { Column, IconButton, Row, showToast, Text } from '../ui';

type Props = { label: string; value: string; caption?: string; copiedText?: string };

export function CopyRow({ label, value, caption = label, copiedText = value }: Props) {
  const { t } = useTranslation();
  const { copyText } = useServices();
  const runDeviceAction = useDeviceAction();

  async function copyValue() {
    await copyText(copiedText);
    showToast({ tone: 'success', message: t('common.copied') });
  }

  return (
    <Row>
      <Column accessible isFlexible>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
        <Text variant="largeBold">{value}</Text>
      </Column>
      <IconButton
        icon={Copy}
        label={t('checkout.pay.copy', { label })}
        onPress={() => runDeviceAction(copyValue)}
      />
    </Row>
  );
}
