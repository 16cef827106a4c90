// Scan to board. A refusal leaves the camera running, ready for the next code.

import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Booking } from '@shiftline/shared/contracts/bookings';
import { upcomingBookings } from '@shiftline/shared/rules/bookings';
import { MINUTE_MS } from '@shiftline/shared/rules/time';
import { Notice } from '../../components/Notice';
import { useBookings } from '../../hooks/useBookings';
import { useNow } from '../../hooks/useClock';
import { useOffline } from '../../hooks/useOffline';
import { useScan } from '../../hooks/useScan';
import type { StackProps } from '../../navigation/types';
import { BoardingPass } from './scan/BoardingPass';
import { CameraStage } from './scan/CameraStage';
import { RefusalCard } from './scan/RefusalCard';
import { SeatCard } from './scan/SeatCard';

export function ScanScreen({ navigation }: StackProps<'Scan'>) {
  const { t } = useTranslation();
  const { result, resultCount, offer, tryAgain } = useScan();
  const bookings = useBookings().data ?? [];
  const [seat] = upcomingBookings(bookings, useNow(MINUTE_MS));
  const offline = useOffline();
  const [reopened, setReopened] = useState<Booking>();

  const pass = result?.kind === 'boarded' ? result.booking : reopened;
  if (pass) return <BoardingPass booking={pass} onDone={navigation.goBack} />;

  const refusal =
    result?.kind === 'checking' || result?.kind === 'boarded' ? null : result;
  const earlierCheckIn = bookings.find(
    ({ tripId, status }) =>
      refusal?.kind === 'refused' &&
      refusal.tripId === tripId &&
      status === 'attended'
  );

  return (
    <CameraStage
      checking={result?.kind === 'checking'}
      refused={refusal !== null}
      onCode={offer}
    >
      {refusal ? (
        <RefusalCard
          // Mounted anew, so that a screen reader speaks a repeat too.
          key={resultCount}
          result={refusal}
          seat={seat}
          onTryAgain={tryAgain}
          onShowPass={earlierCheckIn && (() => setReopened(earlierCheckIn))}
        />
      ) : (
        <>
          {offline && (
            <Notice
              announced
              tone="warning"
              icon={WifiOff}
              message={t('ride.scan.offline')}
            />
          )}
          {seat && <SeatCard seat={seat} />}
        </>
      )}
    </CameraStage>
  );
}
