// Closes a stop for some days, after a review of the seats that this moves.

import {
  Checkbox,
  SegmentedControl,
  Select,
  Text,
  TextInput,
} from '@mantine/core';
import {
  stopClosureInputSchema,
  stopClosuresApi,
  type StopClosureInput,
} from '@shiftline/shared/contracts/admin/stopClosures';
import type { Route, Stop } from '@shiftline/shared/contracts/routes';
import { possibleReplacements } from '@shiftline/shared/rules/closedStops';
import { nearestTo } from '@shiftline/shared/rules/geo';
import { nameDates } from '@shiftline/shared/rules/names';
import { addDays } from '@shiftline/shared/rules/time';
import { useState } from 'react';
import { FormDialog } from '../../components/FormDialog';
import { MAX_PASTED_LENGTH, parseCoordinates } from '../../helpers/coordinates';
import { toOptions } from '../../helpers/toOptions';
import {
  LONG_TIMEOUT,
  useApiQuery,
  useIdempotentCall,
} from '../../hooks/queries/api';
import { useOrgTime } from '../../hooks/useOrgTime';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { ReviewDialog } from '../review/ReviewDialog';
import { DateRangeFields } from '../timetables/DateRangeFields';
import { ClosureReview } from './ClosureReview';
import { nameWithDistance, NO_PLACE } from './routeDraft';

const WAYS = { stop: 'Use another stop', place: 'Meet somewhere nearby' };
const UNREADABLE_PLACE = { lat: NaN, lng: NaN };

interface CloseStopDialogProps {
  route: Route;
  stop: Stop;
  onClose: () => void;
}

export function CloseStopDialog({
  route,
  stop,
  onClose,
}: CloseStopDialogProps) {
  const { today } = useOrgTime();
  const others = possibleReplacements(route, stop);
  /** The submitted form, while it is under review. */
  const [body, setBody] = useState<StopClosureInput | null>(null);
  const preview = useApiQuery(stopClosuresApi.preview, body && { body });
  const close = useIdempotentCall(stopClosuresApi.create, {
    ...LONG_TIMEOUT,
    toast: 'Stop closure added',
  });
  const form = useSchemaForm({
    schema: stopClosureInputSchema,
    initialValues: {
      stopId: stop.id,
      fromDate: addDays(today, 1),
      untilDate: null,
      way: others.length > 0 ? 'stop' : 'place',
      replacementStopId: nearestTo(stop, others)?.id ?? null,
      meetingPoint: '',
      coordinates: '',
      reason: '',
      bothDirections: true,
    },
    toInput: ({ replacementStopId, meetingPoint, coordinates, ...values }) => ({
      ...values,
      untilDate: values.untilDate ?? values.fromDate,
      ...(values.way === 'stop'
        ? { replacementStopId }
        : {
            meetingPoint,
            ...(coordinates.trim() &&
              (parseCoordinates(coordinates) ?? UNREADABLE_PLACE)),
          }),
    }),
    onSubmit: setBody,
  });

  if (body)
    return (
      <ReviewDialog
        title={`Close ${stop.name}?`}
        confirmLabel="Close stop"
        cancelLabel="Back"
        preview={preview}
        show={review => (
          <ClosureReview
            review={review}
            describe={({ replacementName }) =>
              replacementName
                ? `its riders use ${replacementName}`
                : `the bus stops at “${body.meetingPoint}”`
            }
          />
        )}
        onConfirm={() => close(body).then(onClose)}
        onClose={() => setBody(null)}
      >
        <Text fw={600}>{nameDates(body)}</Text>
      </ReviewDialog>
    );

  return (
    <FormDialog
      title={`Close ${stop.name} for a while`}
      submitLabel="Review"
      size={520}
      form={form}
      onClose={onClose}
    >
      <DateRangeFields
        inputProps={form.getInputProps}
        noEndLabel="The same day"
      />
      {others.length > 0 && (
        <SegmentedControl
          aria-label="What its riders do"
          fullWidth
          data={toOptions(WAYS)}
          {...form.getInputProps('way')}
        />
      )}
      {form.values.way === 'stop' ? (
        <Select
          label="Replacement"
          data={others.map(other => ({
            value: other.id,
            label: nameWithDistance(other.name, stop, other),
          }))}
          allowDeselect={false}
          {...form.getInputProps('replacementStopId', { withError: false })}
        />
      ) : (
        <>
          <TextInput
            label="Temporary meeting point"
            placeholder="Where exactly to wait"
            autoComplete="off"
            {...form.getInputProps('meetingPoint')}
            error={
              form.errors.meetingPoint ??
              (form.errors.replacementStopId &&
                !form.values.meetingPoint.trim() &&
                'Say where riders should wait')
            }
          />
          <TextInput
            label="Its coordinates (optional)"
            description="They move the pin on riders’ and drivers’ maps."
            placeholder="Latitude, longitude or a map link"
            autoComplete="off"
            maxLength={MAX_PASTED_LENGTH}
            {...form.getInputProps('coordinates')}
            error={
              form.errors.lat &&
              !parseCoordinates(form.values.coordinates) &&
              NO_PLACE
            }
          />
        </>
      )}
      <TextInput
        label="Reason (optional)"
        placeholder="Roadworks, street market…"
        autoComplete="off"
        {...form.getInputProps('reason')}
      />
      {route.pairedRouteId && (
        <Checkbox
          label="Close it in both directions"
          {...form.getInputProps('bothDirections', { type: 'checkbox' })}
        />
      )}
      <Text size="sm" c="dimmed">
        This applies to buses that leave on these days. The stop then opens
        again by itself, and riders keep it as their home stop.
      </Text>
    </FormDialog>
  );
}
