import type { ReactNode } from 'react';

import { useTranslation } from '../../i18n';
import { Button, Sheet } from '../ui';

interface ConflictSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onKeepOwn: () => void;
  onUseCurrent: () => void;
  children?: ReactNode;
}

export function ConflictSheet({ onKeepOwn, onUseCurrent, ...sheetProps }: ConflictSheetProps) {
  const { t } = useTranslation();

  return (
    <Sheet
      {...sheetProps}
      title={t('staffCatalog.conflict.title')}
      subtitle={t('staffCatalog.conflict.message')}
      footer={
        <>
          <Button label={t('staffCatalog.conflict.keepOwn')} onPress={onKeepOwn} />
          <Button label={t('staffCatalog.conflict.useCurrent')} variant="secondary" onPress={onUseCurrent} />
        </>
      }
    />
  );
}
