import { formatPhoneNumber, type User } from '@petik/domain';
import { Image } from 'expo-image';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { View } from 'react-native';

import { cutouts } from '../../constants/cutouts';
import { useTranslation } from '../../i18n';
import { selectAuthUser, useAppSelector } from '../../store';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Badge, Column, IconButton, Panel, Row, Text } from '../ui';
import { EditContactSheet } from './EditContactSheet';

const AVATAR_DIAMETER = 72;

export function IdentityPanel({ profile }: { profile: User }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const email = useAppSelector(selectAuthUser)?.email;
  const [isEditing, setIsEditing] = useState(false);
  const isBusiness = profile.role === 'business';

  return (
    <Panel>
      <Row gap="md">
        <View aria-hidden style={styles.avatar}>
          <Image source={cutouts[isBusiness ? 'carrot' : 'siew-pak-choy']} alt="" style={styles.picture} />
        </View>
        <Column isFlexible gap="xxs">
          <Text variant="section">{profile.name}</Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {email}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatPhoneNumber(profile.phone)}
          </Text>
          <Row style={styles.badgeRow}>
            <Badge
              tone={isBusiness ? 'accent' : 'success'}
              label={t(isBusiness ? 'profile.role.business' : 'profile.role.consumer')}
            />
          </Row>
        </Column>
        <IconButton icon={Pencil} label={t('profile.editDetails')} onPress={() => setIsEditing(true)} />
      </Row>
      <EditContactSheet isOpen={isEditing} onClose={() => setIsEditing(false)} contact={profile} />
    </Panel>
  );
}

const useStyles = createThemedStyles((colors) => ({
  avatar: {
    width: AVATAR_DIAMETER,
    height: AVATAR_DIAMETER,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.successBackground,
  },
  picture: { flex: 1 },
  badgeRow: { marginTop: spacing.xs },
}));
