// The panel above a preview: its questions, its problems by cause with their
// remedies, and what was passed over.

import { Button } from '@mantine/core';
import {
  importsApi,
  type ImportJob,
} from '@shiftline/shared/contracts/admin/imports';
import { PERSON_FIELDS } from '@shiftline/shared/contracts/admin/sheets';
import { countOf, countPeople } from '@shiftline/shared/rules/counts';
import { isGap } from '@shiftline/shared/rules/roster';
import { ActionButton } from '../../components/ActionButton';
import { Panel } from '../../components/Panel';
import { useUrlQuery } from '../../hooks/useUrlQuery';
import { REMEDIES } from '../roster/GapList';
import { LEG_STATES } from '../roster/labels';
import { DateAnswers } from './DateQuestions';
import classes from './Import.module.css';
import { isPreview } from './labels';
import { Question } from './Question';
import {
  CodeQuestions,
  LeftOutQuestions,
  NearMatches,
  ShiftsToPick,
} from './SheetQuestions';

function Problems({ job }: { job: ImportJob }) {
  const { set } = useUrlQuery(importsApi.people.query);
  const inRows = job.causes
    .filter(({ meant }) => !meant)
    .map(({ field, cause, hint, row, rows, typed }) => ({
      cause,
      text: `${rows > 1 ? `${countOf(rows, 'row')}, such as ` : ''}row ${row}${typed && ` (${typed})`}. ${hint}.`,
      remedy: PERSON_FIELDS.includes(field)
        ? { label: 'Open Users', to: '/users' }
        : undefined,
    }));
  const inSeats = job.otherLegs.flatMap(({ state, legs, people }) =>
    isGap(state)
      ? {
          cause: LEG_STATES[state],
          text: `${countOf(people, 'person lacks', 'people lack')} ${countOf(legs, 'seat')}. Their shifts are kept on the roster.`,
          remedy: REMEDIES[state],
        }
      : []
  );
  return [...inRows, ...inSeats].map(({ cause, text, remedy }) => (
    <Question
      key={cause}
      kind="problem"
      control={
        <>
          <Button variant="subtle" onClick={() => set({ show: 'attention' })}>
            Show who
          </Button>
          {remedy && <ActionButton variant="default" miw={132} {...remedy} />}
        </>
      }
    >
      <b>{cause}:</b> {text}
    </Question>
  ));
}

function notesOn({ otherLegs, pastCells, remarks }: ImportJob): string[] {
  const unbooked = otherLegs
    .filter(({ state }) => !isGap(state))
    .map(({ state, legs, people }) =>
      state === 'later'
        ? `${countOf(legs, 'more seat')} will be booked as the trips of later days appear.`
        : `${LEG_STATES[state]}: ${countOf(legs, 'ride')} of ${countPeople(people)}.`
    );
  const past =
    pastCells > 0
      ? [`Days that are over were passed over: ${countOf(pastCells, 'cell')}.`]
      : [];
  return [...unbooked, ...past, ...remarks];
}

export function ImportFindings({ job }: { job: ImportJob }) {
  const notes = notesOn(job);
  return (
    <Panel
      aria-label="Questions and findings"
      py={4}
      className={classes.notices}
    >
      {isPreview(job) && job.kind === 'shifts' && (
        <>
          <CodeQuestions job={job} />
          <NearMatches job={job} />
          {job.ridersWithChoice > 0 && <ShiftsToPick job={job} />}
          <LeftOutQuestions job={job} />
          <DateAnswers job={job} />
        </>
      )}
      <Problems job={job} />
      {notes.length > 0 && <Question kind="note">{notes.join(' ')}</Question>}
    </Panel>
  );
}
