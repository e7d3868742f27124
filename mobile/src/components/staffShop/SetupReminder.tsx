import Sprout from 'lucide-react-native/icons/sprout';

import { useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation/hooks';
import { ListRow, Panel } from '../ui';
import { useSetupProgress } from './useSetupProgress';

/** Renders nothing once the shop can take orders. */
export function SetupReminder() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { loadState, nextStep, stepCounts } = useSetupProgress();
  if (loadState.status !== 'ready' || nextStep === null) return null;

  return (
    <Panel>
      <ListRow
        icon={Sprout}
        tone="accent"
        title={t('staffShop.setup.title')}
        subtitle={t('staffShop.setup.progress', stepCounts)}
        onPress={() => navigation.navigate('StaffSetup')}
      />
    </Panel>
  );
}
