// Direction, date, time, stop and reason, with what an approval would do.

import { zodResolver } from '@hookform/resolvers/zod';
import { hasCode, isRefusal } from '@shiftline/shared/client/apiError';
import type { Direction } from '@shiftline/shared/contracts/fields';
import {
  journeySchema,
  MAX_REASON_LENGTH,
  newRequestSchema,
  type NewRequest,
  type Outlook,
} from '@shiftline/shared/contracts/requests';
import type { Route } from '@shiftline/shared/contracts/routes';
import BusFront from 'lucide-react-native/icons/bus-front';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/Button';
import { CallButton } from '../../../components/CallButton';
import { ClosedStopNotices } from '../../../components/ClosedStopNotices';
import { DirectionTabs } from '../../../components/DirectionTabs';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { FormField } from '../../../components/Field';
import { Notice } from '../../../components/Notice';
import { useAccount } from '../../../context/SessionContext';
import { errorText } from '../../../helpers/errors';
import { faultText } from '../../../helpers/text';
import {
  useRequestOutlook,
  useSubmitRequest,
} from '../../../hooks/queries/requests';
import { useToday } from '../../../hooks/useClock';
import { useFormat } from '../../../hooks/useFormat';
import { useNotificationPrompt } from '../../../hooks/useNotificationPrompt';
import { JourneyTimeFields } from '../JourneyTimeFields';
import { matchingStopId, StopField } from './StopField';

const FIELD_NAMES = newRequestSchema.keyof().options;

interface Props {
  routes: Route[];
  /** Scrolls to the pickers, which can't take focus to show their errors. */
  onPickerError: () => void;
  onSent: () => void;
}

export function RequestForm({ routes, onPickerError, onSent }: Props) {
  const { t } = useTranslation();
  const { homeStopId, managerName } = useAccount();
  const askForNotifications = useNotificationPrompt();
  const today = useToday();
  const submission = useSubmitRequest();
  const routeTo = (direction: Direction) =>
    routes.find(route => route.direction === direction);

  // Most extra trips take someone home after overtime.
  const defaultDirection = routeTo('to_home') ? 'to_home' : 'to_work';
  const form = useForm<NewRequest>({
    resolver: zodResolver(newRequestSchema),
    defaultValues: {
      direction: defaultDirection,
      date: today,
      desiredTime: '',
      stopId: matchingStopId(routeTo(defaultDirection), routes, homeStopId),
      reason: '',
    },
  });
  const values = form.watch();
  const { errors, isSubmitted } = form.formState;
  const route = routeTo(values.direction);
  const outlook = useRequestOutlook(journeySchema.safeParse(values).data);
  const isJustSent =
    submission.isSuccess && !values.desiredTime && !values.reason;

  const pickerProps = (name: 'date' | 'desiredTime' | 'stopId') => ({
    value: values[name],
    error:
      errors[name] &&
      (values[name] ? faultText(errors[name]) : t(`requests.missing.${name}`)),
    onChange(value: string) {
      form.setValue(name, value);
      // Validates all fields: a later date can fix a time that has passed.
      if (isSubmitted) void form.trigger();
    },
  });

  function changeDirection(direction: Direction) {
    const matching = (stopId: string | null) =>
      matchingStopId(routeTo(direction), routes, stopId);
    form.setValue('direction', direction);
    pickerProps('stopId').onChange(
      matching(values.stopId) || matching(homeStopId)
    );
  }

  function showRefusal(error: Error) {
    const fieldErrors = isRefusal(error) ? error.fields : {};
    const name = FIELD_NAMES.find(field => fieldErrors[field]);
    form.setError(name ?? 'root', {
      message: name ? fieldErrors[name] : errorText(error),
    });
    if (name && name !== 'reason') onPickerError();
  }

  function send(request: NewRequest) {
    Keyboard.dismiss();
    submission.mutate(request, {
      onError: showRefusal,
      onSuccess() {
        form.reset({ ...request, desiredTime: '', reason: '' });
        onSent();
        askForNotifications();
      },
    });
  }

  return (
    <>
      <DirectionTabs value={values.direction} onChange={changeDirection} />
      <JourneyTimeFields
        date={pickerProps('date')}
        time={pickerProps('desiredTime')}
        hasPassed={outlook?.verdict === 'time_passed'}
      />
      {route && <StopField route={route} {...pickerProps('stopId')} />}
      <ClosedStopNotices closures={outlook?.closures ?? []} />
      <FormField
        multiline
        control={form.control}
        name="reason"
        label={t('requests.reason')}
        placeholder={t('requests.reasonExample')}
        hint={
          managerName
            ? t('requests.goesTo', { name: managerName })
            : t('requests.goesToAdmin')
        }
        maxLength={MAX_REASON_LENGTH}
      />
      {errors.root?.message ? (
        <Notice tone="bad" message={errors.root.message} />
      ) : (
        outlook && <OutlookNotice {...outlook} />
      )}
      {isJustSent && (
        <Notice announced tone="good" message={t('requests.sent')} />
      )}
      <Button
        label={t('requests.submit')}
        busy={submission.isPending}
        disabledReason={route ? undefined : t('requests.noRoute')}
        onPress={form.handleSubmit(send, fieldErrors => {
          if (!fieldErrors.reason) onPickerError();
        })}
      />
      {(!route || hasCode(submission.error, 'no_route')) && <CallButton />}
      <DiscardGuard
        title={t('requests.discard')}
        active={values.reason.trim() !== ''}
      />
    </>
  );
}

function OutlookNotice({ verdict, seat, unavailable }: Outlook) {
  const { t } = useTranslation();
  const format = useFormat();
  if (verdict === 'no_trip' || verdict === 'already_rode')
    return (
      <Notice
        announced
        tone={verdict === 'no_trip' ? 'neutral' : 'warning'}
        message={t(`requests.ifApproved.${unavailable?.cause ?? verdict}`, {
          time: unavailable ? format.time(unavailable.pickupAt) : '',
        })}
      />
    );
  if (!seat) return null;

  const time = format.time(seat.pickupAt);
  const message = seat.replacesPickupAt
    ? t('requests.ifApproved.exchange', {
        time,
        held: format.time(seat.replacesPickupAt),
        day: format.day(format.dateOf(seat.replacesPickupAt)),
      })
    : t('requests.ifApproved.seat', { time });
  return <Notice announced tone="good" icon={BusFront} message={message} />;
}
