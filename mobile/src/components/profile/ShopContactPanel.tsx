import { formatPhoneNumber } from '@petik/domain';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';

import { useTranslation } from '../../i18n';
import { selectShopSettings, useAppSelector } from '../../store';
import { ListRow, Panel, SectionHeading, Text } from '../ui';
import { useOpenContact } from './useOpenContact';

/** Renders nothing until staff have saved a phone number or an email. */
export function ShopContactPanel() {
  const { t } = useTranslation();
  const openContact = useOpenContact();
  const { shopName, phone, email, address } = useAppSelector(selectShopSettings);
  if (phone === '' && email === '') return null;

  return (
    <Panel>
      <SectionHeading title={t('profile.contact.title', { shopName })} />
      {phone !== '' && (
        <ListRow
          icon={Phone}
          title={t('profile.contact.call')}
          subtitle={formatPhoneNumber(phone)}
          onPress={() => openContact('tel', phone)}
        />
      )}
      {email !== '' && (
        <ListRow
          icon={Mail}
          title={t('profile.contact.email')}
          subtitle={email}
          onPress={() => openContact('mailto', email)}
        />
      )}
      {address !== '' && (
        <Text variant="caption" color="textSecondary">
          {address}
        </Text>
      )}
    </Panel>
  );
}
