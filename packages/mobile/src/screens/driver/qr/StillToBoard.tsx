// The riders of one stop. Those who check in keep their place, so that no row
// moves under a thumb, until the driver hides them.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Stop } from '@shiftline/shared/contracts/routes';
import {
  boardingAt,
  countCheckedIn,
  isCheckedIn,
  leavingAt,
} from '@shiftline/shared/rules/passengers';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { flexRow, heights, space } from '../../../theme/theme';
import { PassengerRows } from '../PassengerRows';
import { LeavingList, type Manifest } from '../trip/PassengerLists';

export function StillToBoard({
  trip,
  route,
  passengers,
  stop,
}: Manifest & { stop: Stop }) {
  const { t } = useTranslation();
  const boarding = boardingAt(stop.id, passengers);
  const snapshot = () =>
    new Map(boarding.map(rider => [rider.bookingId, isCheckedIn(rider)]));
  const [wasOnBoard, setWasOnBoard] = useState(snapshot);

  const rows = [
    ...boarding.filter(({ bookingId }) => wasOnBoard.get(bookingId) === false),
    ...boarding.filter(rider =>
      wasOnBoard.get(rider.bookingId)
        ? !isCheckedIn(rider)
        : !wasOnBoard.has(rider.bookingId)
    ),
  ];
  const onBoard = countCheckedIn(rows);
  const count = rows.length - onBoard;
  const nobodyLeft =
    boarding.length > 0 ? 'driver.qr.allAboard' : 'driver.qr.nobodyHere';

  return (
    <>
      <View>
        <View style={styles.heading}>
          <Text
            role="heading"
            variant="section"
            colour="muted"
            numberOfLines={1}
            style={styles.title}
          >
            {count > 0 ? t('driver.qr.stillToBoard', { count }) : t(nobodyLeft)}
          </Text>
          {onBoard > 0 && count > 0 && (
            <Button
              label={t('driver.qr.hideTicked')}
              variant="plain"
              size="compact"
              onPress={() => setWasOnBoard(snapshot())}
            />
          )}
        </View>
        <PassengerRows recessed trip={trip} passengers={rows} />
      </View>
      <LeavingList
        trip={trip}
        stop={stop}
        passengers={leavingAt(stop.id, passengers, route)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    ...flexRow,
    height: heights.compact,
    marginTop: -space.sm,
    marginRight: -space.xs,
  },
  title: { flex: 1, paddingLeft: space.xs },
});
