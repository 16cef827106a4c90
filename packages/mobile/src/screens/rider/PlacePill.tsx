// A rider's place on a waiting list.

import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/Pill';
import { placeText } from '../../helpers/text';

export function PlacePill({ place }: { place: number }) {
  const { t } = useTranslation();
  const label = t('waitlist.inLine', { place: placeText(place) });
  return <Pill tone="warning" icon={Hourglass} label={label} />;
}
