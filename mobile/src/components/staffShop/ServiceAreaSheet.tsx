import type { ServiceArea } from '@petik/domain';

import { useMutation } from '../../hooks/useMutation';
import { useTranslation } from '../../i18n';
import { useServices } from '../../services/ServicesContext';
import { Banner, Button, Sheet, showToast } from '../ui';
import { ServiceAreaForm } from './ServiceAreaForm';

function haveSameTerms(left: ServiceArea, right: ServiceArea): boolean {
  return (
    left.active === right.active &&
    left.codAllowed === right.codAllowed &&
    left.deliveryFeeSen === right.deliveryFeeSen
  );
}

/** Edits one postcode, or all of a town. An empty `areas` closes the sheet. */
export function ServiceAreaSheet({ areas, onClose }: { areas: ServiceArea[]; onClose: () => void }) {
  const { t } = useTranslation();
  const { callFunction } = useServices();
  const [firstArea] = areas;
  const count = areas.length;

  const saving = useMutation(
    (serviceAreas: ServiceArea[]) => callFunction('saveServiceAreas', { serviceAreas }),
    onClose,
  );
  const removal = useMutation(
    () => callFunction('deleteServiceAreas', { postcodes: areas.map(({ postcode }) => postcode) }),
    () => {
      onClose();
      const action = { label: t('common.actions.undo'), onPress: () => void saving.submit(areas) };
      showToast({ message: t('staffShop.areas.removed', { count }), action });
    },
  );

  return (
    <Sheet
      isOpen={firstArea !== undefined}
      onClose={onClose}
      title={(count === 1 ? firstArea?.postcode : firstArea?.town) ?? ''}
      subtitle={count > 1 ? t('staffShop.areas.count', { count }) : undefined}
    >
      {firstArea && !areas.every((area) => haveSameTerms(area, firstArea)) && (
        <Banner tone="warning" message={t('staffShop.areas.mixed')} />
      )}
      <ServiceAreaForm
        initialTerms={firstArea}
        hasTownField
        submitLabel={t('common.actions.save')}
        onSubmit={(terms) => saving.submit(areas.map(({ postcode }) => ({ postcode, ...terms })))}
      />
      <Button
        label={t('staffShop.areas.remove', { count })}
        variant="danger"
        isLoading={removal.isSubmitting}
        onPress={() => void removal.submit()}
      />
    </Sheet>
  );
}
