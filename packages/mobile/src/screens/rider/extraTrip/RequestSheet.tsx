// A request in full: where it stands, its note and seat, and Withdraw.

import BusFront from 'lucide-react-native/icons/bus-front';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ExtraRequest } from '@shiftline/shared/contracts/requests';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { ModalSheet } from '../../../components/ModalSheet';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useToast } from '../../../context/ToastContext';
import { errorText } from '../../../helpers/errors';
import { dotJoin } from '../../../helpers/text';
import { useWithdrawRequest } from '../../../hooks/queries/requests';
import { useFormat } from '../../../hooks/useFormat';
import { createStyles } from '../../../theme/createStyles';
import { radius } from '../../../theme/theme';
import { useRequestText } from './useRequestText';

interface Props {
  request: ExtraRequest;
  onOpenTrip: (tripId: string) => void;
  onClose: () => void;
}

function LabelledText({ label, text }: { label: string; text: string }) {
  return (
    <View>
      <Text variant="secondary" colour="muted">
        {label}
      </Text>
      <Text>{text}</Text>
    </View>
  );
}

export function RequestSheet({ request, onOpenTrip, onClose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const toast = useToast();
  const withdrawal = useWithdrawRequest();
  const { stage, tone, when, direction, details } = useRequestText(request);
  const { booking, tripId, note, decidedByName } = request;
  const isOpen = stage === 'pending' || stage === 'waiting';

  const withdraw = () =>
    withdrawal.mutate(request.id, {
      onSuccess() {
        onClose();
        toast({ message: t('requests.withdrawn') });
      },
    });

  return (
    <ModalSheet
      visible
      title={when}
      message={dotJoin(direction, request.stopName)}
      onClose={onClose}
    >
      <Notice
        bare
        tone={tone}
        icon={isOpen ? Hourglass : undefined}
        message={details}
        announced={false}
      />
      {stage === 'booked' && booking && tripId ? (
        <View style={styles.seat}>
          <ListRow
            chevron
            icon={BusFront}
            title={t('requests.yourSeat', {
              day: format.dayOf(booking.pickupAt),
              time: format.time(booking.pickupAt),
            })}
            subtitle={booking.stopName}
            note={booking.meetingPoint}
            onPress={() => onOpenTrip(tripId)}
          />
        </View>
      ) : null}
      {note ? (
        <LabelledText
          label={t('requests.noteFrom', {
            name: decidedByName ?? t('requests.theAdmin'),
          })}
          text={note}
        />
      ) : null}
      <LabelledText label={t('requests.reason')} text={request.reason} />
      {withdrawal.error && (
        <Notice bare tone="bad" message={errorText(withdrawal.error)} />
      )}
      {stage === 'pending' && (
        <Button
          label={t('requests.withdraw')}
          variant="danger"
          busy={withdrawal.isPending}
          onPress={withdraw}
        />
      )}
      <Button label={t('common.done')} variant="neutral" onPress={onClose} />
    </ModalSheet>
  );
}

const useStyles = createStyles(colours => ({
  seat: { borderWidth: 1, borderRadius: radius.md, borderColor: colours.line },
}));
