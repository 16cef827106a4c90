// Scan to board. A refusal leaves the camera running, ready for the next code.

import type { Booking } from '@shiftline/shared/contracts/bookings';
import { upcomingBookings } from '@shiftline/shared/rules/bookings';
import { MINUTE_MS } from '@shiftline/shared/rules/time';
import BusFront from 'lucide-react-native/icons/bus-front';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/Icon';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { useOffline } from '../../../context/SessionContext';
import { plateText } from '../../../helpers/text';
import { useScanToCheckIn } from '../../../hooks/queries/checkIn';
import { useNow } from '../../../hooks/useClock';
import { useFormat } from '../../../hooks/useFormat';
import type { StackProps } from '../../../navigation/types';
import { BoardingPass } from './BoardingPass';
import { RefusalCard } from './RefusalCard';
import { ScanCamera } from '../../../components/ScanCamera';

export function ScanScreen({ navigation }: StackProps<'Scan'>) {
  const { t } = useTranslation();
  const {
    result,
    resultCount,
    bookings,
    pass,
    showPass,
    wasUndone,
    onCode,
    tryAgain,
  } = useScanToCheckIn();
  const [seat] = upcomingBookings(bookings, useNow(MINUTE_MS));
  const offline = useOffline();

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
    <ScanCamera
      title={t('common.scanToBoard')}
      texts="ride.scan"
      checking={result?.kind === 'checking'}
      refused={refusal !== null}
      onCode={onCode}
    >
      {refusal ? (
        <RefusalCard
          // Remounts, so that a screen reader also speaks a repeated refusal.
          key={resultCount}
          result={refusal}
          seat={seat}
          onTryAgain={tryAgain}
          onShowPass={earlierCheckIn && (() => showPass(earlierCheckIn.id))}
        />
      ) : (
        <>
          {wasUndone && (
            <Notice announced tone="warning" message={t('ride.scan.undone')} />
          )}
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
    </ScanCamera>
  );
}

function SeatCard({ seat }: { seat: Booking }) {
  const { t } = useTranslation();
  const format = useFormat();
  const date = format.dateOf(seat.departAt);

  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={BusFront} tone="accent" />}
        title={format.tripName(seat)}
        subtitle={t(date > format.today ? 'ride.lookForOn' : 'ride.lookFor', {
          plate: plateText(seat.plate),
          day: format.dayOf(seat.departAt),
        })}
      />
    </ListCard>
  );
}
