import { type BusinessProfile, formatPhoneNumber, userSchema } from '@petik/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Copy from 'lucide-react-native/icons/copy';
import FileText from 'lucide-react-native/icons/file-text';
import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';

import { useLiveDocument } from '../../hooks/useLiveQuery';
import { useTranslation } from '../../i18n';
import { useServices } from '../../services/ServicesContext';
import { BusinessStatusBadge } from '../profile/BusinessSummary';
import { useOpenContact } from '../profile/useOpenContact';
import { Banner, Column, Divider, IconButton, ListRow, Panel, showToast, Text } from '../ui';

export function ApplicationPanel({ business }: { business: BusinessProfile }) {
  const { t, formatDateTime } = useTranslation();
  const { copyText } = useServices();
  const openContact = useOpenContact();
  const { userId, companyName, regNo, status, appliedAt, reviewedAt, rejectionReason } = business;
  const { data: owner } = useLiveDocument({ path: `users/${userId}`, schema: userSchema });

  async function copyRegNo() {
    await copyText(regNo);
    showToast({ tone: 'success', message: t('common.copied') });
  }

  return (
    <Panel>
      <Column gap="sm" align="flex-start">
        <Text role="heading" variant="title">
          {companyName}
        </Text>
        <BusinessStatusBadge status={status} />
      </Column>
      {rejectionReason !== null && (
        <Banner tone="danger" title={t('staffBusinesses.reasonGiven')} message={rejectionReason} />
      )}
      <Divider />
      <ListRow
        icon={FileText}
        title={regNo}
        subtitle={t('profile.business.regNo')}
        trailing={
          <IconButton icon={Copy} label={t('staffBusinesses.copyRegNo')} onPress={() => void copyRegNo()} />
        }
      />
      {owner && (
        <ListRow
          icon={UserRound}
          title={owner.name}
          subtitle={formatPhoneNumber(owner.phone)}
          trailing={
            <IconButton
              icon={Phone}
              label={t('staffBusinesses.call', { name: owner.name })}
              onPress={() => openContact('tel', owner.phone)}
            />
          }
        />
      )}
      <ListRow
        icon={CalendarDays}
        title={t('staffBusinesses.appliedOn', { date: formatDateTime(appliedAt, 'dayMonthYear') })}
        subtitle={
          reviewedAt === null
            ? undefined
            : t('staffBusinesses.reviewedOn', { date: formatDateTime(reviewedAt, 'dayMonthYear') })
        }
      />
    </Panel>
  );
}
