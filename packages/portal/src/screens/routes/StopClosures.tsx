// A route's present and coming stop closures, and ending or removing one.

import { Text } from '@mantine/core';
import {
  stopClosuresApi,
  type StopClosure,
} from '@shiftline/shared/contracts/admin/stopClosures';
import type { ClosedStop } from '@shiftline/shared/contracts/closedStops';
import { nameDates } from '@shiftline/shared/rules/names';
import { formatDate } from '@shiftline/shared/rules/time';
import { closureLines } from '@shiftline/shared/words/stopText';
import { word } from '@shiftline/shared/words/word';
import { CalendarDays } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { FormDialog } from '../../components/FormDialog';
import { REMOVE, RowMenu } from '../../components/RowMenu';
import {
  LONG_TIMEOUT,
  useApiMutation,
  useApiQuery,
} from '../../hooks/queries/api';
import { useStopClosures } from '../../hooks/queries/stopClosures';
import { useDialog } from '../../hooks/useDialog';
import { useOrgTime } from '../../hooks/useOrgTime';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { DateField } from '../pickers/DateField';
import { ReviewDialog } from '../review/ReviewDialog';
import { ClosureReview } from './ClosureReview';

interface ClosureDialogProps {
  closure: StopClosure;
  onClose: () => void;
}

function LastDayDialog({ closure, onClose }: ClosureDialogProps) {
  const { today } = useOrgTime();
  const params = { id: closure.id };
  const [body, setBody] = useState<{ untilDate: string } | null>(null);
  const preview = useApiQuery(
    stopClosuresApi.previewChange,
    body && { params, body }
  );
  const update = useApiMutation(stopClosuresApi.update, {
    ...LONG_TIMEOUT,
    toast: 'Stop closure changed',
  });
  const form = useSchemaForm({
    schema: stopClosuresApi.update.body,
    initialValues: { untilDate: closure.untilDate },
    onSubmit: next =>
      next.untilDate === closure.untilDate ? onClose() : setBody(next),
  });

  return body ? (
    <ReviewDialog
      title={`Close ${closure.stopName} until ${formatDate(body.untilDate)}?`}
      confirmLabel="Change last day"
      cancelLabel="Back"
      preview={preview}
      show={review => (
        <ClosureReview
          review={review}
          describe={({ stopName }) =>
            body.untilDate < closure.untilDate
              ? `later buses stop at ${stopName} again`
              : `${stopName} stays closed for longer`
          }
        />
      )}
      onConfirm={() => update.mutateAsync({ params, body }).then(onClose)}
      onClose={() => setBody(null)}
    >
      <Text fw={600}>{nameDates({ ...closure, ...body })}</Text>
    </ReviewDialog>
  ) : (
    <FormDialog
      title={`How long is ${closure.stopName} closed?`}
      submitLabel="Review"
      form={form}
      onClose={onClose}
    >
      <DateField
        label="Last day"
        minDate={closure.fromDate > today ? closure.fromDate : today}
        {...form.getInputProps('untilDate')}
      />
    </FormDialog>
  );
}

function ReopenDialog({ closure, onClose }: ClosureDialogProps) {
  const params = { id: closure.id };
  const preview = useApiQuery(stopClosuresApi.previewChange, {
    params,
    body: {},
  });
  const remove = useApiMutation(stopClosuresApi.remove, {
    ...LONG_TIMEOUT,
    toast: 'Stop closure removed',
  });
  return (
    <ReviewDialog
      title={`Remove the closure of ${closure.stopName}?`}
      confirmLabel="Remove closure"
      cancelLabel="Keep it"
      preview={preview}
      show={review => (
        <ClosureReview
          review={review}
          describe={({ stopName }) => `its riders go back to ${stopName}`}
        />
      )}
      onConfirm={() => remove.mutateAsync({ params })}
      onClose={onClose}
    >
      <Text fw={600}>{nameDates(closure)}</Text>
    </ReviewDialog>
  );
}

interface ClosedStopBannerProps {
  closure: ClosedStop & Partial<Pick<StopClosure, 'returnStop'>>;
  control?: ReactNode;
}

export function ClosedStopBanner({ closure, control }: ClosedStopBannerProps) {
  const [closed, instead] = closureLines(closure);
  return (
    <Banner tone="warning" control={control}>
      <b>{word(closed)}</b>
      {closure.returnStop && ', in both directions'}. {word(instead)}.
    </Banner>
  );
}

export function StopClosures({ routeId }: { routeId: string }) {
  const dialog = useDialog();
  const closures = useStopClosures(routeId).map(closure =>
    closure.routeId === routeId
      ? closure
      : { ...closure, ...closure.returnStop }
  );

  const menuOf = (closure: StopClosure) => (
    <RowMenu
      label={`Actions for the closure of ${closure.stopName}`}
      items={[
        {
          label: 'Change last day',
          icon: CalendarDays,
          onClick: () => dialog.open(LastDayDialog, { closure }),
        },
        {
          ...REMOVE,
          label: 'Remove closure',
          onClick: () => dialog.open(ReopenDialog, { closure }),
        },
      ]}
    />
  );

  return (
    <>
      {closures.map(closure => (
        <ClosedStopBanner
          key={closure.id}
          closure={closure}
          control={menuOf(closure)}
        />
      ))}
      {dialog.element}
    </>
  );
}
