// One report beside what the bus really did, to answer and close.

import { Anchor, Checkbox, Paper, Text, Textarea } from '@mantine/core';
import {
  adminProblemsApi,
  answerSchema,
  type AdminProblem,
  type ProblemRecord,
} from '@shiftline/shared/contracts/admin/problems';
import { boardingApi } from '@shiftline/shared/contracts/boarding';
import { driverProblemKindSchema } from '@shiftline/shared/contracts/problems';
import { countsAgainstRider, wasCutOff } from '@shiftline/shared/rules/noShows';
import { platesOf } from '@shiftline/shared/rules/ride';
import { Link } from 'react-router';
import { Banner } from '../../components/Banner';
import { DetailList } from '../../components/DetailList';
import { FormDialog } from '../../components/FormDialog';
import { QueryView } from '../../components/QueryView';
import { tripPath } from '../../helpers/paths';
import { useApiMutation, useRecord } from '../../hooks/queries/api';
import { useExcuse } from '../../hooks/queries/problems';
import { useOrgTime } from '../../hooks/useOrgTime';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useTripNames } from '../../hooks/useTripNames';
import { SeatStatus } from '../passengers/SeatStatus';
import { problemName } from './labels';

function Message({ from, text }: { from: string; text: string }) {
  return (
    <Paper bg="var(--colour-page)" radius="md" p="sm">
      <Text size="xs" c="dimmed">
        {from}
      </Text>
      <Text
        size="sm"
        mt={2}
        style={{ whiteSpace: 'pre-line', overflowWrap: 'anywhere' }}
      >
        {text}
      </Text>
    </Paper>
  );
}

function RideFacts({ problem }: { problem: ProblemRecord }) {
  const { time, day } = useOrgTime();
  const { shortName } = useTripNames();
  const { booking } = problem;
  return (
    <DetailList
      details={{
        Trip: (
          <Anchor component={Link} to={tripPath(problem.tripId)} inherit>
            {shortName(problem)}, {day(problem.departAt)}
          </Anchor>
        ),
        Bus: `${platesOf(booking ?? problem).join(', then ')} · ${problem.driverNames.join(', then ')}`,
        Pickup: booking && `${time(booking.pickupAt)} ${booking.stopName}`,
        'The bus left that stop':
          booking?.tripStatus === 'completed' &&
          (booking.busLeftAt ? time(booking.busLeftAt) : 'Not recorded'),
        Seat: booking && (
          <SeatStatus seat={booking} cutShort={booking.cutShort} />
        ),
      }}
    />
  );
}

/** Puts the rider's record right without leaving the report. */
function Remedy({ problem: { kind, booking } }: { problem: ProblemRecord }) {
  const excuse = useExcuse();
  const attendance = useApiMutation(boardingApi.setAttendance, {
    toast: ({ fullName }) => `${fullName} checked in`,
  });
  if (!booking) return null;
  const isAbsent = booking.status === 'no_show' || wasCutOff(booking, booking);
  const { id: bookingId, tripId: id } = booking;

  if (kind === 'was_on_board' && isAbsent) {
    const onClick = () =>
      attendance.run({ params: { id, bookingId }, body: { onBoard: true } });
    return (
      <Banner tone="warning" action={{ label: 'Mark as checked in', onClick }}>
        They aren’t recorded as on board.
      </Banner>
    );
  }
  const onClick = () =>
    excuse.run({ params: { id }, body: { bookingIds: [bookingId] } });
  return (
    countsAgainstRider(booking) && (
      <Banner tone="warning" action={{ label: 'Excuse it', onClick }}>
        This no-show counts against them.
      </Banner>
    )
  );
}

interface AnswerDialogProps {
  problem: AdminProblem;
  onClose: () => void;
}

export function AnswerDialog({ problem: listed, onClose }: AnswerDialogProps) {
  const { dayAndTime } = useOrgTime();
  const record = useRecord(adminProblemsApi.get, listed.id);
  const problem = record.data ?? listed;
  const { id, kind, reporterName, answer, answeredAt } = problem;
  const isDrivers = driverProblemKindSchema.safeParse(kind).success;
  const send = useApiMutation(adminProblemsApi.answer, {
    toast: `${reporterName} has been told`,
  });
  const form = useSchemaForm({
    schema: answerSchema,
    initialValues: {
      answer: '',
      close: listed.status === 'open' && !isDrivers && kind !== 'safety',
    },
    onSubmit: body => send.mutateAsync({ params: { id }, body }).then(onClose),
  });
  const closeLabel = form.values.answer.trim()
    ? 'Send and close'
    : 'Close report';

  return (
    <FormDialog
      title={problemName(problem)}
      submitLabel={form.values.close ? closeLabel : 'Send answer'}
      size={600}
      form={form}
      onClose={onClose}
    >
      <Message
        from={`${reporterName} · ${dayAndTime(problem.reportedAt)}`}
        text={problem.note ?? 'They added no note.'}
      />
      {answer && answeredAt && (
        <Message
          from={`${problem.answeredByName} answered · ${dayAndTime(answeredAt)}`}
          text={answer}
        />
      )}
      <QueryView query={record}>
        {loaded => (
          <>
            <RideFacts problem={loaded} />
            <Remedy problem={loaded} />
          </>
        )}
      </QueryView>
      <Textarea
        label={`Answer to ${reporterName}`}
        minRows={3}
        data-autofocus
        {...form.getInputProps('answer')}
      />
      {problem.status === 'open' && (
        <Checkbox
          label="Close this report"
          description={
            isDrivers && 'Waiting riders are told that it no longer applies.'
          }
          {...form.getInputProps('close', { type: 'checkbox' })}
        />
      )}
    </FormDialog>
  );
}
