import { LoadPlaceholder } from '../../components/staffShop/LoadPlaceholder';
import { SettingsEditor } from '../../components/staffShop/SettingsEditor';
import { useCatalogLoadState } from '../../components/staffShop/useShopData';
import { Screen } from '../../components/ui';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { selectShopSettings, useAppSelector } from '../../store';

export function StaffSettingsScreen({ route, navigation }: ScreenProps<'StaffSettings'>) {
  const { t } = useTranslation();
  const loadState = useCatalogLoadState();
  const settings = useAppSelector(selectShopSettings);
  const { section } = route.params;
  const title = t(`staffShop.settings.sections.${section}`);

  if (loadState.status === 'ready')
    return <SettingsEditor title={title} section={section} initialSettings={settings} />;
  return (
    <Screen title={title} onBack={navigation.goBack}>
      <LoadPlaceholder loadState={loadState} shape="form" />
    </Screen>
  );
}
