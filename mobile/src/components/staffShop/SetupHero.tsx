import { Image } from 'expo-image';
import { View } from 'react-native';

import { cutouts } from '../../constants/cutouts';
import { useTranslation } from '../../i18n';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Column, Panel, Row, Text } from '../ui';

const ART_SIZE = 96;

export function SetupHero({ stepCounts }: { stepCounts: { done: number; total: number } }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const isComplete = stepCounts.done === stepCounts.total;

  return (
    <Panel style={styles.panel}>
      <Row>
        <Column isFlexible gap="xs">
          <Text role="heading" variant="section" color="onBrand">
            {t(isComplete ? 'staffShop.setup.readyTitle' : 'staffShop.setup.welcome')}
          </Text>
          <Text color="onBrandSecondary">
            {t(isComplete ? 'staffShop.setup.readyMessage' : 'staffShop.setup.message')}
          </Text>
        </Column>
        <Image source={cutouts.carrot} accessibilityLabel="" style={styles.art} />
      </Row>
      <Row gap="xs" aria-hidden>
        {Array.from({ length: stepCounts.total }, (_, index) => (
          <View key={index} style={[styles.segment, index >= stepCounts.done && styles.remainingSegment]} />
        ))}
      </Row>
      <Text variant="captionBold" color="onBrand">
        {t('staffShop.setup.progress', stepCounts)}
      </Text>
    </Panel>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { backgroundColor: colors.brand },
  art: { width: ART_SIZE, height: ART_SIZE },
  segment: { flex: 1, height: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.onBrand },
  remainingSegment: { opacity: 0.25 },
}));
