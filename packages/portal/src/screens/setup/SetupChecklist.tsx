// Leads a new organisation to its first bookable trip, then goes away.

import { Progress, Text, Title } from '@mantine/core';
import {
  settingsApi,
  type Checklist,
} from '@shiftline/shared/contracts/admin/settings';
import { ArrowRight, Check } from 'lucide-react';
import { Link } from 'react-router';
import { useApiQuery } from '../../hooks/useApi';
import classes from './SetupChecklist.module.css';

const TITLE = 'Get your first trip ready to book';

const STEPS = [
  {
    key: 'route',
    title: 'Add a route',
    detail: 'Its stops, times and meeting points',
    to: '/routes/new',
  },
  {
    key: 'returnRoute',
    title: 'Add its return',
    detail: 'One click, if riders go home by bus too',
    to: '/routes',
  },
  {
    key: 'vehicle',
    title: 'Add a vehicle',
    detail: 'Its plate and number of seats',
    to: '/vehicles?add=1',
  },
  {
    key: 'driver',
    title: 'Add a driver',
    detail: 'They get an invitation to the app',
    to: '/drivers?add=1',
  },
  {
    key: 'rider',
    title: 'Add a rider',
    detail: 'With the route that they may book',
    to: '/users?add=1',
  },
  {
    key: 'trip',
    title: 'Add a timetable',
    detail: 'It makes trips four weeks ahead',
    to: '/timetables?add=1',
  },
] as const;

/** A site whose buses run one way only is complete too. */
const isComplete = ({ returnRoute, ...required }: Checklist) =>
  Object.values(required).every(Boolean);

export function SetupChecklist() {
  const { data: done } = useApiQuery(settingsApi.checklist, undefined);
  if (!done || isComplete(done)) return null;

  const doneCount = STEPS.filter(({ key }) => done[key]).length;
  const next = STEPS.find(({ key }) => !done[key]);
  return (
    <section aria-label={TITLE} className={classes.card} data-no-print>
      <div className={classes.heading}>
        <Title order={2} fz="xl">
          {TITLE}
        </Title>
        <Text size="sm" ml="auto">
          {doneCount} of {STEPS.length} done
        </Text>
        <Progress
          aria-label="Set-up progress"
          className={classes.progress}
          value={(100 * doneCount) / STEPS.length}
        />
      </div>
      <ol className={classes.steps}>
        {STEPS.map(({ key, title, detail, to }, index) => (
          <li key={key}>
            <Link
              to={to}
              className={classes.step}
              data-done={done[key] || undefined}
              aria-current={key === next?.key && 'step'}
            >
              <span className={classes.mark} aria-hidden>
                {done[key] ? <Check size={16} strokeWidth={3} /> : index + 1}
              </span>
              <span className={classes.words}>
                <b>{title}</b>
                {done[key] ? 'Done' : detail}
              </span>
              {key === next?.key && <ArrowRight size={18} />}
            </Link>
          </li>
        ))}
      </ol>
    </section>
  );
}
