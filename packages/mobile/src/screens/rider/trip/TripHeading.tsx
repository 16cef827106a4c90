// Names the trip and the chosen pickup, which stay in view on a lowered sheet.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Stop } from '@shiftline/shared/contracts/routes';
import type { Offer } from '@shiftline/shared/rules/offers';
import { timeAtStop } from '@shiftline/shared/rules/trips';
import { Text } from '../../../components/Text';
import { plateText } from '../../../helpers/plateText';
import type { TripOutline } from '../../../helpers/tripOutline';
import { dotted } from '../../../helpers/words';
import { useFormat } from '../../../hooks/useFormat';
import { space } from '../../../theme/theme';
import { OfferPill } from './OfferPill';

interface Props {
  trip: TripOutline;
  offer: Offer;
  pickup: Stop | undefined;
}

export function TripHeading({ trip, offer, pickup }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { departAt, routeName, direction, plate } = trip;
  return (
    <>
      <View style={styles.top}>
        <Text role="heading" variant="heading">
          {dotted(format.day(format.dateOf(departAt)), format.time(departAt))}
        </Text>
        <OfferPill offer={offer} seatsLeft={trip.seatsLeft} />
      </View>
      {pickup && (
        <Text>
          {t('booking.detail.summary', {
            time: format.time(timeAtStop(departAt, pickup)),
            stop: pickup.name,
          })}
        </Text>
      )}
      <Text variant="secondary" colour="muted">
        {dotted(
          routeName,
          t(`common.direction.${direction}`),
          plateText(plate)
        )}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    rowGap: space.xs,
    marginBottom: 2,
  },
});
