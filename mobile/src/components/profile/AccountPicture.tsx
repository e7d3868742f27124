import type { Role } from '@petik/domain';
import { Image } from 'expo-image';
import { View } from 'react-native';

import { cutouts } from '../../constants/cutouts';
import { createThemedStyles, radii, spacing } from '../../theme';

const DIAMETER = 72;

/** The picture of an account type, at sign-up and in Profile. */
export function AccountPicture({ accountRole }: { accountRole: Role }) {
  const styles = useStyles();
  const isBusiness = accountRole === 'business';

  return (
    <View aria-hidden style={[styles.circle, isBusiness && styles.business]}>
      <Image
        source={cutouts[isBusiness ? 'carrot' : 'siew-pak-choy']}
        accessibilityLabel=""
        style={styles.picture}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    width: DIAMETER,
    height: DIAMETER,
    padding: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.successBackground,
  },
  business: { backgroundColor: colors.accentBackground },
  picture: { flex: 1 },
}));
