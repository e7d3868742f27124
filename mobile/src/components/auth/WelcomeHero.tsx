import { useIsFocused } from '@react-navigation/native';
import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import Sprout from 'lucide-react-native/icons/sprout';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { cutouts, type CutoutName } from '../../constants/cutouts';
import { useTranslation } from '../../i18n';
import { createThemedStyles, radii, sizes, spacing, useTheme } from '../../theme';
import { Column, Row, Text } from '../ui';

/** The art is wider than any phone, so that it still spans the screen when a short screen scales it down. */
const ART_WIDTH = 1100;
const ART_HEIGHT = 300;
const MIN_ART_HEIGHT = 104;

/** Square pictures from back to front, in art units; `x` is measured from the center. */
const ART_PICTURES: [name: CutoutName, x: number, top: number, size: number][] = [
  ['long-bean', -450, 40, 250],
  ['broccoli', -290, 40, 230],
  ['siew-pak-choy', 470, 30, 260],
  ['yellow-capsicum', 300, 60, 210],
  ['siew-pak-choy', -125, 10, 260],
  ['kangkung', 105, -10, 270],
  ['carrot', 0, 50, 200],
  ['red-onion', -500, 130, 200],
  ['lime', -385, 150, 180],
  ['red-chilli', -265, 130, 210],
  ['cucumber', 280, 140, 210],
  ['garlic', 400, 150, 180],
  ['carrot', 520, 120, 210],
  ['sweet-corn', -135, 115, 220],
  ['long-brinjal', 130, 115, 220],
  ['tomato', -5, 130, 210],
];

function toPercent(units: number, totalUnits: number): `${number}%` {
  return `${(100 * units) / totalUnits}%`;
}

/** Fills the free height at the top of a `panel` screen that has no header. */
export function WelcomeHero() {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <View style={[styles.hero, { paddingTop: insets.top + spacing.lg }]}>
      {isFocused && <StatusBar style="light" />}
      <Column gap="xxs" style={styles.brand}>
        <Row aria-hidden>
          <Sprout size={sizes.control} color={colors.onBrand} />
          <Text variant="display" color="onBrand">
            Petik
          </Text>
        </Row>
        <Text color="onBrandSecondary">{t('auth.tagline')}</Text>
      </Column>
      <View aria-hidden style={styles.artArea}>
        <View style={styles.art}>
          {ART_PICTURES.map(([name, x, top, size]) => (
            <Image
              key={x}
              source={cutouts[name]}
              accessibilityLabel=""
              style={{
                position: 'absolute',
                left: toPercent((ART_WIDTH - size) / 2 + x, ART_WIDTH),
                top: toPercent(top, ART_HEIGHT),
                width: toPercent(size, ART_WIDTH),
                height: toPercent(size, ART_HEIGHT),
              }}
            />
          ))}
        </View>
      </View>
      <View style={styles.panelEdge} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: {
    flexGrow: 1,
    overflow: 'hidden',
    marginHorizontal: -spacing.lg,
    marginBottom: -spacing.xl,
    backgroundColor: colors.brand,
  },
  brand: { paddingHorizontal: spacing.xl },
  artArea: { flexGrow: 1, minHeight: MIN_ART_HEIGHT, alignItems: 'center', marginBottom: -spacing.md },
  art: {
    position: 'absolute',
    bottom: 0,
    height: '100%',
    maxHeight: ART_HEIGHT,
    aspectRatio: ART_WIDTH / ART_HEIGHT,
  },
  panelEdge: {
    height: radii.panel,
    // Overlaps the panel by one point, so that no line of brand color shows at fractional heights.
    marginBottom: -1,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.panel,
  },
}));
