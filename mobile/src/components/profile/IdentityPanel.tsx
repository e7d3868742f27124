import { formatPhoneNumber, type User } from '@petik/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';

import { useTranslation } from '../../i18n';
import { selectAuthUser, useAppSelector } from '../../store';
import { Badge, Column, IconButton, Panel, Row, Text } from '../ui';
import { AccountPicture } from './AccountPicture';
import { EditContactSheet } from './EditContactSheet';

export function IdentityPanel({ profile }: { profile: User }) {
  const { t } = useTranslation();
  const email = useAppSelector(selectAuthUser)?.email;
  const [isEditing, setIsEditing] = useState(false);
  const isBusiness = profile.role === 'business';

  return (
    <Panel>
      <Row gap="md">
        <AccountPicture accountRole={profile.role} />
        <Column isFlexible gap="xs">
          <Text variant="section">{profile.name}</Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {email}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatPhoneNumber(profile.phone)}
          </Text>
          <Row>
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
