import Share from 'lucide-react-native/icons/share';
import { useRef } from 'react';
import { View } from 'react-native';
import type Svg from 'react-native-svg';

import { useTranslation } from '../../i18n';
import { useServices } from '../../services/ServicesContext';
import { createThemedStyles, radii } from '../../theme';
import { useDeviceAction } from '../orders/useDeviceAction';
import { Button, Column, QrCode } from '../ui';

const QR_SIZE = 196;

/** A phone cannot scan its own screen, so the code can be saved as a picture for the banking app to open. */
export function DuitNowQr({ payload }: { payload: string }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { shareFile } = useServices();
  const runDeviceAction = useDeviceAction();
  const svgRef = useRef<Svg>(null);

  function saveQr() {
    svgRef.current?.toDataURL((content) =>
      runDeviceAction(() =>
        shareFile({ fileName: 'duitnow-qr.png', mimeType: 'image/png', content, encoding: 'base64' }),
      ),
    );
  }

  return (
    <Column align="center" gap="xs">
      <View accessible role="img" aria-label={t('checkout.pay.qr')} style={styles.frame}>
        <QrCode ref={svgRef} value={payload} size={QR_SIZE} />
      </View>
      <Button variant="link" size="small" icon={Share} label={t('checkout.pay.saveQr')} onPress={saveQr} />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { overflow: 'hidden', borderWidth: 1, borderColor: colors.border, borderRadius: radii.picture },
}));
