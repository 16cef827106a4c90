// A trip's buttons for its driver: Show QR, Problem and End.

import { useNavigation } from '@react-navigation/native';
import type { Trip } from '@shiftline/shared/contracts/trips';
import { reachedLastStopAt } from '@shiftline/shared/rules/progress';
import QrCode from 'lucide-react-native/icons/qr-code';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow } from '../../components/Button';
import { useDriverRun } from '../../context/DriverRunContext';
import { useIsShortScreen } from '../../hooks/useLayout';
import { TakeOverButton } from './StartButton';

interface Props {
  trip: Trip;
  variant: 'primary' | 'inverse';
}

export function ProblemButton({ trip }: Pick<Props, 'trip'>) {
  const { t } = useTranslation();
  const { setProblemTripId } = useDriverRun();
  return (
    <Button
      label={t('driver.problem.action')}
      icon={useIsShortScreen() ? undefined : TriangleAlert}
      size="large"
      variant={trip.problem ? 'danger' : 'neutral'}
      onPress={() => setProblemTripId(trip.id)}
    />
  );
}

export function EndButton({
  trip,
  variant,
}: {
  trip: Trip;
  variant: 'neutral' | 'plain';
}) {
  const { t } = useTranslation();
  const { setEndPrompt } = useDriverRun();

  return (
    <Button
      label={t('driver.end.action')}
      size="large"
      variant={variant}
      onPress={() => setEndPrompt({ tripId: trip.id, cause: 'tapped' })}
    />
  );
}

/** The bus has reached its last stop, or should have long ago. */
export function useIsTimeToEnd(): boolean {
  const { progress, sharingStatus } = useDriverRun();
  return (
    sharingStatus === 'finished' ||
    sharingStatus === 'overdue' ||
    Boolean(progress && reachedLastStopAt(progress))
  );
}

export function ProblemOrEndButton({ trip }: Pick<Props, 'trip'>) {
  return useIsTimeToEnd() ? (
    <EndButton trip={trip} variant="neutral" />
  ) : (
    <ProblemButton trip={trip} />
  );
}

/** A wide main button, and a narrow one at its side. */
export function ButtonPair({
  side,
  children,
}: PropsWithChildren<{ side: ReactNode }>) {
  return (
    <ButtonRow>
      <View style={styles.main}>{children}</View>
      <View style={styles.side}>{side}</View>
    </ButtonRow>
  );
}

export function RunningButtons({ trip, variant }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (trip.sharing === 'awaits_take_over')
    return <TakeOverButton trip={trip} variant={variant} />;
  return (
    <ButtonPair side={<ProblemOrEndButton trip={trip} />}>
      <Button
        label={t('driver.trip.showQr')}
        icon={QrCode}
        size="large"
        variant={variant}
        onPress={() => navigation.navigate('ShowQr', { tripId: trip.id })}
      />
    </ButtonPair>
  );
}

const styles = StyleSheet.create({
  main: { flexGrow: 5 },
  side: { flexGrow: 1 },
});
