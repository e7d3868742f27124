import Archive from 'lucide-react-native/icons/archive';
import { useState } from 'react';

import { useMutation } from '../../hooks/useMutation';
import { useTranslation } from '../../i18n';
import { useServices } from '../../services/ServicesContext';
import { Banner, Button, ConfirmSheet, Panel, showToast, useFailureToast } from '../ui';

function useSetProductActive(productId: string) {
  const { t } = useTranslation();
  const { callFunction } = useServices();
  const showFailureToast = useFailureToast();

  return useMutation(
    (active: boolean) => callFunction('setProductActive', { productId, active }),
    (result, active) => {
      if (result.kind !== 'ok') return showFailureToast({ kind: 'notFound' });
      showToast({
        tone: 'success',
        message: t(active ? 'staffCatalog.archive.restored' : 'staffCatalog.archive.archived'),
      });
    },
  );
}

export function ArchivedProductBanner({ productId }: { productId: string }) {
  const { t } = useTranslation();
  const { submit } = useSetProductActive(productId);

  return (
    <Panel>
      <Banner
        tone="warning"
        icon={Archive}
        message={t('staffCatalog.archive.banner')}
        action={{ label: t('staffCatalog.archive.restore'), onPress: () => void submit(true) }}
      />
    </Panel>
  );
}

export function ArchiveProductPanel({ productId }: { productId: string }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { submit, isSubmitting } = useSetProductActive(productId);

  return (
    <Panel>
      <Button
        label={t('staffCatalog.archive.action')}
        icon={Archive}
        variant="danger"
        isLoading={isSubmitting}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('staffCatalog.archive.title')}
        message={t('staffCatalog.archive.message')}
        confirmLabel={t('staffCatalog.archive.confirm')}
        isDestructive
        onConfirm={() => {
          setIsConfirming(false);
          void submit(false);
        }}
      />
    </Panel>
  );
}
