import type { ComponentProps } from 'react';

import { usePersistedValue } from '../../hooks/usePersistedValue';
import { useTranslation } from '../../i18n';
import { QUICK_ORDER_MODES, quickOrderModeValue } from '../../store/quickOrderValues';
import { OfflineBanner } from '../app/OfflineBanner';
import { Screen, SegmentedControl } from '../ui';

type QuickOrderFrameProps = Pick<ComponentProps<typeof Screen>, 'actions' | 'body' | 'footer' | 'children'>;

/** The title, the mode switch and the offline warning that every view of the tab shares. */
export function QuickOrderFrame(props: QuickOrderFrameProps) {
  const { t } = useTranslation();
  const [mode, setMode] = usePersistedValue(quickOrderModeValue);
  const options = QUICK_ORDER_MODES.map((value) => ({ value, label: t(`quickOrder.mode.${value}`) }));

  return (
    <Screen
      title={t('common.tabs.quickOrder')}
      headerContent={<SegmentedControl options={options} value={mode} onChange={setMode} />}
      banner={<OfflineBanner hasPrices />}
      {...props}
    />
  );
}
