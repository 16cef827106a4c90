// Direction, date, time, stop and reason, with what an approval would do.

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { isRefusal } from '@shiftline/shared/client/apiError';
import type { Direction } from '@shiftline/shared/contracts/fields';
import {
  journeySchema,
  MAX_REASON_LENGTH,
  newRequestSchema,
  type NewRequest,
} from '@shiftline/shared/contracts/requests';
import type { Route } from '@shiftline/shared/contracts/routes';
import { Button } from '../../../components/Button';
import { DirectionTabs } from '../../../components/DirectionTabs';
import { FormField } from '../../../components/FormField';
import { Notice } from '../../../components/Notice';
import { useAccount } from '../../../context/SessionContext';
import { errorText } from '../../../helpers/errorText';
import { useToday } from '../../../hooks/useClock';
import { useNotificationPrompt } from '../../../hooks/useNotificationPrompt';
import { useOutlook, useSubmitRequest } from '../../../hooks/useRequests';
import { space } from '../../../theme/theme';
import { DiscardGuard } from './DiscardGuard';
import { twinStopId } from './journeyStops';
import { OutlookNotice } from './OutlookNotice';
import { StopField } from './StopField';
import { WhenField } from './WhenField';

const FIELD_NAMES = newRequestSchema.keyof().options;

interface Props {
  routes: Route[];
  /** Unlike the reason, a picker takes no focus that would bring it into view. */
  onFaultAbove: () => void;
  onSent: () => void;
}

export function RequestForm({ routes, onFaultAbove, onSent }: Props) {
  const { t } = useTranslation();
  const { homeStopId, managerName } = useAccount();
  const askForNotifications = useNotificationPrompt();
  const submission = useSubmitRequest();
  const routeTo = (direction: Direction) =>
    routes.find(route => route.direction === direction);

  // Most extra trips take someone home after overtime.
  const usual = routeTo('to_home') ? 'to_home' : 'to_work';
  const form = useForm<NewRequest>({
    resolver: zodResolver(newRequestSchema),
    defaultValues: {
      direction: usual,
      date: useToday(),
      desiredTime: '',
      stopId: twinStopId(routeTo(usual), routes, homeStopId),
      reason: '',
    },
  });
  const values = form.watch();
  const { errors, isSubmitted } = form.formState;
  const route = routeTo(values.direction);
  const outlook = useOutlook(journeySchema.safeParse(values).data);
  const isJustSent =
    submission.isSuccess && !values.desiredTime && !values.reason;

  const picked = (name: 'date' | 'desiredTime' | 'stopId') => ({
    value: values[name],
    error:
      errors[name] &&
      (values[name] ? errors[name].message : t(`requests.missing.${name}`)),
    onChange(value: string) {
      form.setValue(name, value);
      // All of them, since a time that has passed is mended by a later date.
      if (isSubmitted) void form.trigger();
    },
  });

  function turnTo(direction: Direction) {
    const twinOf = (stopId: string | null) =>
      twinStopId(routeTo(direction), routes, stopId);
    form.setValue('direction', direction);
    picked('stopId').onChange(twinOf(values.stopId) || twinOf(homeStopId));
  }

  function showRefusal(error: Error) {
    const faults = isRefusal(error) ? error.fields : {};
    const name = FIELD_NAMES.find(field => faults[field]);
    form.setError(name ?? 'root', {
      message: name ? faults[name] : errorText(error),
    });
    if (name && name !== 'reason') onFaultAbove();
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
      <DirectionTabs value={values.direction} onChange={turnTo} />
      <View style={styles.when}>
        <WhenField mode="date" {...picked('date')} />
        <WhenField
          mode="time"
          {...picked('desiredTime')}
          {...(outlook?.verdict === 'time_passed' && {
            error: t('requests.timePassed'),
          })}
        />
      </View>
      {route && <StopField route={route} {...picked('stopId')} />}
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
        onPress={form.handleSubmit(send, faults => {
          if (!faults.reason) onFaultAbove();
        })}
      />
      <DiscardGuard active={values.reason.trim() !== ''} />
    </>
  );
}

const styles = StyleSheet.create({
  when: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    rowGap: space.md,
  },
});
