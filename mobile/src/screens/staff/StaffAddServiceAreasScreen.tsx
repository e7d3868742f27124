import {
  MAX_LIST_LENGTH,
  MAX_SERVICE_AREA_BATCH_SIZE,
  parsePostcodeList,
  type ServiceArea,
} from '@petik/domain';
import { useState } from 'react';

import { OfflineBanner } from '../../components/app/OfflineBanner';
import { LoadPlaceholder } from '../../components/staffShop/LoadPlaceholder';
import { formatEntries, PostcodeListPanel } from '../../components/staffShop/PostcodeListPanel';
import { ServiceAreaForm, type ServiceAreaTerms } from '../../components/staffShop/ServiceAreaForm';
import { TownPicker } from '../../components/staffShop/TownPicker';
import { useServiceAreas } from '../../components/staffShop/useShopData';
import {
  Banner,
  Button,
  Screen,
  SegmentedControl,
  Sheet,
  showToast,
  useDiscardGuard,
} from '../../components/ui';
import { useMutation } from '../../hooks/useMutation';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { findPostcodeLocation, type Town } from '../../services/postcodes';
import { useServices } from '../../services/ServicesContext';

const INPUT_MODES = ['byTown', 'byList'] as const;

export function StaffAddServiceAreasScreen({ navigation }: ScreenProps<'StaffAddServiceAreas'>) {
  const { t } = useTranslation();
  const { callFunction } = useServices();
  const { serviceAreas, loadState } = useServiceAreas();
  const [inputMode, setInputMode] = useState<(typeof INPUT_MODES)[number]>('byTown');
  const [selectedTowns, setSelectedTowns] = useState<Town[]>([]);
  const [listText, setListText] = useState('');
  // Fixed when the sheet opens, because the saved areas arrive live before the response does.
  const [confirmedPostcodes, setConfirmedPostcodes] = useState<string[]>([]);
  const { discardSheet, allowRemoval } = useDiscardGuard(selectedTowns.length > 0 || listText.trim() !== '');

  const servedPostcodes = new Set(serviceAreas.map(({ postcode }) => postcode));
  const enteredPostcodes = [
    ...selectedTowns.flatMap(({ postcodes }) => postcodes),
    ...parsePostcodeList(listText).postcodes,
  ];
  const newPostcodes = [...new Set(enteredPostcodes)].filter((postcode) => !servedPostcodes.has(postcode));
  const unknownPostcodes = confirmedPostcodes.filter((postcode) => !findPostcodeLocation(postcode));

  const { submit } = useMutation(
    (newAreas: ServiceArea[]) => callFunction('saveServiceAreas', { serviceAreas: newAreas }),
    (_, newAreas) => {
      setConfirmedPostcodes([]);
      showToast({ tone: 'success', message: t('staffShop.areas.added', { count: newAreas.length }) });
      allowRemoval();
      if (navigation.isFocused()) navigation.goBack();
    },
  );

  function confirmPostcodes() {
    if (newPostcodes.length <= MAX_SERVICE_AREA_BATCH_SIZE) return setConfirmedPostcodes(newPostcodes);
    showToast({
      tone: 'error',
      message: t('staffShop.areas.tooMany', { limit: MAX_SERVICE_AREA_BATCH_SIZE }),
    });
  }

  function addAreas(terms: ServiceAreaTerms) {
    const findTown = (postcode: string) =>
      (
        selectedTowns.find(({ postcodes }) => postcodes.includes(postcode)) ??
        findPostcodeLocation(postcode) ??
        terms
      ).town;
    return submit(confirmedPostcodes.map((postcode) => ({ ...terms, postcode, town: findTown(postcode) })));
  }

  function renderBody() {
    if (loadState.status !== 'ready') return <LoadPlaceholder loadState={loadState} shape="form" />;
    return inputMode === 'byTown' ? (
      <TownPicker
        selectedTowns={selectedTowns}
        servedPostcodes={servedPostcodes}
        onChange={setSelectedTowns}
      />
    ) : (
      <PostcodeListPanel listText={listText} servedPostcodes={servedPostcodes} onChange={setListText} />
    );
  }

  return (
    <Screen
      title={t('staffShop.areas.add')}
      onBack={navigation.goBack}
      headerContent={
        <SegmentedControl
          options={INPUT_MODES.map((value) => ({ value, label: t(`staffShop.areas.${value}`) }))}
          value={inputMode}
          onChange={setInputMode}
        />
      }
      banner={<OfflineBanner />}
      footer={
        <Button
          label={t('common.actions.continue')}
          amount={
            newPostcodes.length > 0 ? t('staffShop.areas.count', { count: newPostcodes.length }) : undefined
          }
          isDisabled={newPostcodes.length === 0 || listText.length > MAX_LIST_LENGTH}
          onPress={confirmPostcodes}
        />
      }
    >
      {renderBody()}
      <Sheet
        isOpen={confirmedPostcodes.length > 0}
        onClose={() => setConfirmedPostcodes([])}
        title={t('staffShop.areas.count', { count: confirmedPostcodes.length })}
        subtitle={formatEntries(confirmedPostcodes)}
      >
        {unknownPostcodes.length > 0 && (
          <Banner
            tone="warning"
            message={t('staffShop.areas.unknown', { entries: formatEntries(unknownPostcodes) })}
          />
        )}
        <ServiceAreaForm
          hasTownField={unknownPostcodes.length > 0}
          submitLabel={t('staffShop.areas.addCount', { count: confirmedPostcodes.length })}
          onSubmit={addAreas}
        />
      </Sheet>
      {discardSheet}
    </Screen>
  );
}
