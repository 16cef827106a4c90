// A trip's status in the driver's words.

import { useTranslation } from 'react-i18next';
import type { TripStatus } from '@shiftline/shared/contracts/trips';
import { Pill } from '../../components/Pill';
import type { Tone } from '../../theme/theme';

const TONES: Record<TripStatus, Tone> = {
  scheduled: 'neutral',
  started: 'good',
  completed: 'accent',
  cancelled: 'bad',
};

export function TripStatusPill({ status }: { status: TripStatus }) {
  const { t } = useTranslation();
  return <Pill label={t(`common.tripStatus.${status}`)} tone={TONES[status]} />;
}
