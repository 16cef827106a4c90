// What a preview asks without holding up Confirm: codes, near matches, shifts to
// pick, and the seats that the sheet leaves out.

import { Button } from '@mantine/core';
import type { Omission } from '@shiftline/shared/contracts/admin/importQuestions';
import {
  importsApi,
  type ImportJob,
} from '@shiftline/shared/contracts/admin/imports';
import { countOf, countPeople } from '@shiftline/shared/rules/counts';
import { listNames } from '@shiftline/shared/rules/names';
import { useState } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { ErrorBanner } from '../../components/ErrorBanner';
import { toastError } from '../../helpers/toast';
import { useRecord } from '../../hooks/queries/api';
import { useImportBusy, useImportMutation } from '../../hooks/queries/imports';
import { useShifts } from '../../hooks/queries/shifts';
import { useUrlQuery } from '../../hooks/useUrlQuery';
import { PickShiftsDialog } from './PickShiftsDialog';
import { Answers, Question } from './Question';

const ASKED_AT_ONCE = 4;
const WITHOUT_SEATS = [
  { id: 'off', name: 'Off' },
  { id: 'no_bus', name: 'No bus' },
];

const moreAfter = ({ length }: unknown[], noun: string) =>
  length > ASKED_AT_ONCE && (
    <Question kind="open">
      Next: {countOf(length - ASKED_AT_ONCE, `more ${noun}`)}, as you answer
      these.
    </Question>
  );

export function CodeQuestions({ job }: { job: ImportJob }) {
  const [isChanging, setChanging] = useState(false);
  const { data, error } = useShifts();
  if (!data) return <ErrorBanner error={error} />;
  const { unknownCodes, unknownStatuses, answeredCodes } = job;
  const meanings = [...data.items, ...WITHOUT_SEATS];
  const answersFor = (
    code: string,
    offered: typeof meanings,
    given?: string
  ) => (
    <Answers
      job={job}
      answers={offered.map(({ id, name }) => ({
        label: name,
        check: { codes: { [code]: id } },
        isGiven: id === given,
      }))}
    />
  );
  const remembered = answeredCodes.map(
    ({ code, meaning }) =>
      `“${code}” is ${meanings.find(({ id }) => id === meaning)?.name}`
  );

  return (
    <>
      {unknownCodes.length > 0 && data.items.length === 0 && (
        <Question
          kind="problem"
          control={
            <ActionButton
              variant="default"
              label="Set up shifts"
              to="/timetables?view=shifts"
            />
          }
        >
          <b>No shifts are set up yet</b>, so no code can mean one. Add them,
          then check this import again.
        </Question>
      )}
      {unknownCodes.slice(0, ASKED_AT_ONCE).map(({ code, cells }) => (
        <Question key={code} kind="open" control={answersFor(code, meanings)}>
          <b>What does “{code}” mean?</b> It is in {countOf(cells, 'cell')}.
          We’ll remember your answer.
        </Question>
      ))}
      {moreAfter(unknownCodes, 'code')}
      {unknownStatuses.map(status => (
        <Question
          key={status}
          kind="open"
          control={answersFor(status, WITHOUT_SEATS)}
        >
          <b>The status “{status}” is read as working.</b> Say so if it needs no
          seat.
        </Question>
      ))}
      {isChanging
        ? answeredCodes.map(({ code, cells, meaning }) => (
            <Question
              key={code}
              kind="answered"
              control={answersFor(code, meanings, meaning)}
            >
              <b>“{code}”</b> is in {countOf(cells, 'cell')}.
            </Question>
          ))
        : remembered.length > 0 && (
            <Question
              kind="answered"
              control={
                <Button variant="subtle" onClick={() => setChanging(true)}>
                  Change codes
                </Button>
              }
            >
              {listNames(remembered, 6)}.
            </Question>
          )}
    </>
  );
}

export function NearMatches({ job }: { job: ImportJob }) {
  const matches = job.causes.flatMap(({ meant, ...cause }) =>
    meant ? { ...cause, ...meant } : []
  );
  return (
    <>
      {matches
        .slice(0, ASKED_AT_ONCE)
        .map(({ typed, row, rows, id, fullName }) => (
          <Question
            key={row}
            kind="open"
            control={
              <Answers
                job={job}
                answers={[
                  {
                    label: 'Yes, that’s them',
                    check: { person: { row, userId: id } },
                  },
                ]}
              />
            }
          >
            <b>
              Is “{typed}” {fullName}?
            </b>{' '}
            Otherwise{' '}
            {rows > 1 ? `${countOf(rows, 'row')} are` : `row ${row} is`}{' '}
            skipped.
          </Question>
        ))}
      {moreAfter(matches, 'name')}
    </>
  );
}

const OMISSIONS: Record<Omission, string> = {
  blank: 'The sheet leaves booked days blank for',
  dropped: 'The sheet doesn’t list',
};

export function LeftOutQuestions({ job }: { job: ImportJob }) {
  const { set } = useUrlQuery(importsApi.people.query);
  const recheck = useImportMutation(importsApi.recheck, job.id);
  const busy = useImportBusy(job.id);
  const { release = [] } = job.answers;
  const show = () => set({ show: 'left_out' });
  const listAndShow = () =>
    recheck.mutate(
      { listsDropped: true },
      { onSuccess: show, onError: toastError }
    );

  return job.leftOut.map(({ omission, seats, people, isListed }) => {
    const others = release.filter(one => one !== omission);
    const isReleased = release.includes(omission);
    return (
      <Question
        key={omission}
        kind={job.answers.release || !isListed ? 'answered' : 'open'}
        control={
          <>
            <Button
              variant="subtle"
              loading={!isListed && busy}
              onClick={isListed ? show : listAndShow}
            >
              Show the seats
            </Button>
            {isListed && (
              <Answers
                job={job}
                answers={[
                  {
                    label: 'Keep',
                    check: { release: others },
                    isGiven: !isReleased,
                  },
                  {
                    label: 'Release',
                    check: { release: [...others, omission] },
                    isGiven: isReleased,
                  },
                ]}
              />
            )}
          </>
        }
      >
        <b>
          {OMISSIONS[omission]} {countPeople(people)}.
        </b>{' '}
        {isListed
          ? `Keep the ${countOf(seats, 'seat')} from the roster or earlier imports?`
          : `They keep the ${countOf(seats, 'seat')} from the roster or earlier imports.`}
      </Question>
    );
  });
}

export function ShiftsToPick({ job }: { job: ImportJob }) {
  const [picking, setPicking] = useState(false);
  const { data, error } = useRecord(importsApi.choices, job.id);
  if (!data) return <ErrorBanner error={error} />;
  const waiting = data.items.filter(({ openRows }) => openRows > 0).length;

  return (
    <>
      <Question
        kind={waiting > 0 ? 'open' : 'answered'}
        control={
          <Button
            variant={waiting > 0 ? 'filled' : 'subtle'}
            onClick={() => setPicking(true)}
          >
            {waiting > 0 ? 'Pick shifts' : 'Change shifts'}
          </Button>
        }
      >
        {waiting > 0
          ? `The sheet doesn’t say which departure to book for ${countOf(waiting, 'rider')}. Pick a shift for their whole week.`
          : `A shift is picked for ${countOf(data.items.length, 'rider')}.`}
      </Question>
      {picking && (
        <PickShiftsDialog
          importId={job.id}
          riders={data.items}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
