// Letting on a rider without a seat: one who has scanned, or one found by name.

import Search from 'lucide-react-native/icons/search';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  MAX_NAME_SEARCH_LENGTH,
  MAX_RIDERS_FOUND,
  type WalkOn,
} from '@shiftline/shared/contracts/boarding';
import type { Trip } from '@shiftline/shared/contracts/trips';
import { Button, ButtonRow } from '../../components/Button';
import { Card } from '../../components/Card';
import { Field } from '../../components/Field';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { ModalSheet } from '../../components/ModalSheet';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useDevice } from '../../context/DeviceContext';
import { useAccount } from '../../context/SessionContext';
import { errorText } from '../../helpers/errors';
import { dotJoin } from '../../helpers/text';
import {
  useDeclineWalkOn,
  useLetOn,
  useRidersNamed,
  useWalkOns,
} from '../../hooks/queries/walkOns';
import { useFormat } from '../../hooks/useFormat';
import { useIsShortScreen } from '../../hooks/useLayout';
import { useScreenReaderAlert } from '../../hooks/useScreenReaderAlert';
import { createStyles } from '../../theme/createStyles';
import { space } from '../../theme/theme';
import { DOUBLE_TAP_MS } from './PassengerRows';

interface Props {
  trip: Trip;
}

function useWalkOnTexts({ seatsLeft: count }: Trip) {
  const { t } = useTranslation();
  const format = useFormat();
  return {
    seats:
      count > 0
        ? t('driver.walkOn.seatsFree', { count })
        : t('driver.walkOn.full'),
    otherSeat: ({ bookedRouteName: route, bookedDepartAt }: WalkOn) =>
      route &&
      bookedDepartAt &&
      t('driver.walkOn.otherSeat', {
        route,
        ...format.dayAndTime(bookedDepartAt),
      }),
  };
}

/** Stands above a footer's buttons, or on a short screen in their place. */
export function WalkOnPrompt({ trip, children }: PropsWithChildren<Props>) {
  const isShort = useIsShortScreen();
  const isFocused = useIsFocused();
  const [first, ...others] = useWalkOns(trip.id);
  const rider = isFocused && first;
  return (
    <>
      {rider && (
        <WalkOnCard
          key={rider.riderId}
          trip={trip}
          rider={rider}
          behind={others.length}
        />
      )}
      {!(rider && isShort) && children}
    </>
  );
}

function WalkOnCard({
  trip,
  rider,
  behind,
}: Props & { rider: WalkOn; behind: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = useDevice();
  const { seats, otherSeat } = useWalkOnTexts(trip);
  const letOn = useLetOn(trip.id);
  const decline = useDeclineWalkOn(trip.id);
  // On a short screen it has to fit below the code, which others are scanning.
  const isShort = useIsShortScreen();
  const size = isShort ? undefined : 'large';
  const title = t('driver.walkOn.title', { name: rider.fullName });
  useScreenReaderAlert(title);

  // A thumb may already be on its way to whatever was here before.
  const [isNew, setIsNew] = useState(true);
  useEffect(() => {
    haptics.buzz('warning');
    const timer = setTimeout(() => setIsNew(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [haptics]);

  return (
    <Card role="alert" style={[styles.card, isShort && styles.tight]}>
      <View>
        <Text variant={isShort ? 'strong' : 'subheading'} numberOfLines={2}>
          {title}
        </Text>
        <Text
          colour={letOn.error ? 'bad' : 'muted'}
          numberOfLines={isShort && !letOn.error ? 1 : 2}
        >
          {letOn.error
            ? errorText(letOn.error)
            : dotJoin(
                seats,
                otherSeat(rider),
                behind > 0 && t('driver.walkOn.behind', { count: behind })
              )}
        </Text>
      </View>
      <ButtonRow>
        {trip.seatsLeft > 0 && (
          <Button
            grow
            label={t('driver.walkOn.letOn')}
            size={size}
            disabled={isNew}
            busy={letOn.isPending}
            onPress={() => letOn.mutate(rider.riderId)}
          />
        )}
        <Button
          grow
          label={t('driver.walkOn.notNow')}
          size={size}
          variant="card"
          disabled={isNew || letOn.isPending}
          onPress={() => decline.mutate(rider.riderId)}
        />
      </ButtonRow>
    </Card>
  );
}

export function FindRiderButton({ trip }: Props) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (!useAccount().organisation.allowWalkOns) return null;
  return (
    <>
      <Button
        label={t('driver.walkOn.find')}
        icon={UserRoundPlus}
        variant="tinted"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <FindRiderSheet trip={trip} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

function FindRiderSheet({ trip, onClose }: Props & { onClose: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { seats, otherSeat } = useWalkOnTexts(trip);
  const [name, setName] = useState('');
  const { data: riders, error } = useRidersNamed(trip.id, name.trim());
  const letOn = useLetOn(trip.id);

  return (
    <ModalSheet
      visible
      title={t('driver.walkOn.find')}
      message={seats}
      onClose={onClose}
    >
      <Field
        label={t('driver.walkOn.name')}
        icon={Search}
        autoFocus
        autoCorrect={false}
        autoCapitalize="words"
        maxLength={MAX_NAME_SEARCH_LENGTH}
        value={name}
        onChangeText={setName}
      />
      <ErrorNotice error={letOn.error ?? error} />
      {riders?.length === 0 && (
        <Notice message={t('driver.walkOn.nobodyFound')} />
      )}
      <View style={styles.flush}>
        <ListCard>
          {riders?.map(rider => (
            <ListRow
              key={rider.riderId}
              title={rider.fullName}
              subtitle={rider.namesakeHint}
              note={otherSeat(rider)}
              control={
                <Button
                  label={t('driver.walkOn.letOn')}
                  spokenLabel={t('driver.walkOn.letOnNamed', {
                    name: dotJoin(rider.fullName, rider.namesakeHint),
                  })}
                  size="compact"
                  disabled={trip.seatsLeft === 0}
                  busy={letOn.isPending && letOn.variables === rider.riderId}
                  onPress={() =>
                    letOn.mutate(rider.riderId, { onSuccess: onClose })
                  }
                />
              }
            />
          ))}
        </ListCard>
      </View>
      {riders?.length === MAX_RIDERS_FOUND && (
        <Notice bare message={t('driver.walkOn.typeMore')} />
      )}
      <Button label={t('common.cancel')} variant="neutral" onPress={onClose} />
    </ModalSheet>
  );
}

const useStyles = createStyles(colours => ({
  card: {
    gap: space.md,
    padding: space.md,
    backgroundColor: colours.warningTint,
  },
  tight: { gap: space.xs, padding: space.sm },
  flush: { marginHorizontal: -space.lg, marginVertical: -space.xs },
}));
