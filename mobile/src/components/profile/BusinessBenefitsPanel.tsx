import { Image } from 'expo-image';
import Check from 'lucide-react-native/icons/check';

import { cutouts } from '../../constants/cutouts';
import { useTranslation } from '../../i18n';
import { createThemedStyles, spacing } from '../../theme';
import { Icon, Panel, Row, Text } from '../ui';

const BENEFIT_KEYS = ['wholesaleBenefit', 'volumeBenefit', 'contractBenefit'] as const;
const PICTURE_SIZE = 104;

export function BusinessBenefitsPanel() {
  const styles = useStyles();
  const { t } = useTranslation();

  return (
    <Panel gap="sm" style={styles.panel}>
      <Row>
        <Text role="heading" variant="title" color="onBrand" style={styles.flexible}>
          {t('profile.business.pitch')}
        </Text>
        <Image source={cutouts.tomato} accessibilityLabel="" style={styles.picture} />
      </Row>
      {BENEFIT_KEYS.map((benefitKey) => (
        <Row key={benefitKey}>
          <Icon icon={Check} color="onBrandSecondary" />
          <Text color="onBrand" style={styles.flexible}>
            {t(`profile.business.${benefitKey}`)}
          </Text>
        </Row>
      ))}
    </Panel>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { paddingBottom: spacing.xl, backgroundColor: colors.brand },
  flexible: { flex: 1 },
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE, marginVertical: -spacing.sm },
}));
