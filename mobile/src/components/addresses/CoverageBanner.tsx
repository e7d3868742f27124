import { postcodeSchema, serviceAreaSchema } from '@petik/domain';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Truck from 'lucide-react-native/icons/truck';

import { useLiveDocument } from '../../hooks/useLiveQuery';
import { useTranslation } from '../../i18n';
import { Banner } from '../ui';
import { describeDeliveryFee } from './describeDeliveryFee';

/** Says whether the shop delivers to a postcode, as soon as it is complete and the server has answered. */
export function CoverageBanner({ postcodeText }: { postcodeText: string }) {
  const translation = useTranslation();
  const { t } = translation;
  const postcode = postcodeSchema.safeParse(postcodeText).data;
  const { status, data: serviceArea } = useLiveDocument(
    postcode ? { path: `serviceAreas/${postcode}`, schema: serviceAreaSchema } : null,
  );

  if (status !== 'ready') return null;
  if (!serviceArea?.active) {
    return (
      <Banner
        tone="warning"
        icon={MapPinOff}
        title={t('catalog.address.notServed')}
        message={t('profile.addresses.notServedDetail')}
      />
    );
  }
  return (
    <Banner
      tone="success"
      icon={Truck}
      message={t('profile.addresses.served')}
      detail={describeDeliveryFee(serviceArea, translation)}
    />
  );
}
