// The set-up steps that a new organisation sees until it has a bookable trip.

import { Progress, Text, Title } from '@mantine/core';
import {
  settingsApi,
  type Checklist,
} from '@shiftline/shared/contracts/admin/settings';
import { ArrowRight, Check } from 'lucide-react';
import { Link, useLocation } from 'react-router';
import { Banner } from '../../components/Banner';
import { useApiQuery } from '../../hooks/queries/api';
import classes from './SetupChecklist.module.css';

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
    title: 'Add a rider on a route',
    detail: 'Their route decides what they can book',
    to: '/users?add=1',
  },
  {
    key: 'trip',
    title: 'Add a timetable',
    detail: 'One for each departure, each way',
    to: '/timetables?add=1',
  },
] as const;

/** A site whose buses run one way only is complete too. */
const isComplete = ({ returnRoute, ...required }: Checklist) =>
  Object.values(required).every(Boolean);

/** Null once there is nothing left to set up. */
export function useSetupProgress() {
  const { data: done } = useApiQuery(settingsApi.checklist, undefined);
  if (!done || isComplete(done)) return null;

  const steps = STEPS.map(step => ({ ...step, isDone: done[step.key] }));
  const left = steps.filter(({ isDone }) => !isDone);
  const doneCount = steps.length - left.length;
  return {
    steps,
    // The return route is optional, so it is skipped once there is a vehicle.
    next: left.find(({ key }) => key !== 'returnRoute' || !done.vehicle),
    percent: (100 * doneCount) / steps.length,
    progressText: `${doneCount} of ${steps.length} done`,
  };
}

const TITLE = 'Get your first trip ready to book';

export function SetupChecklist() {
  const progress = useSetupProgress();
  if (!progress) return null;

  const { steps, next, percent, progressText } = progress;
  return (
    <section aria-label={TITLE} className={classes.card} data-no-print>
      <div className={classes.heading}>
        <Title order={2} fz="xl">
          {TITLE}
        </Title>
        <Text size="sm" ml="auto">
          {progressText}
        </Text>
        <Progress
          aria-label="Set-up progress"
          className={classes.progress}
          value={percent}
        />
      </div>
      <ol className={classes.steps}>
        {steps.map(({ key, title, detail, to, isDone }, index) => (
          <li key={key}>
            <Link
              to={to}
              className={classes.step}
              data-done={isDone || undefined}
              aria-current={key === next?.key && 'step'}
            >
              <span className={classes.mark} aria-hidden>
                {isDone ? <Check size={16} strokeWidth={3} /> : index + 1}
              </span>
              <span className={classes.text}>
                <b>{title}</b>
                {isDone ? 'Done' : detail}
              </span>
              {key === next?.key && <ArrowRight size={18} />}
            </Link>
          </li>
        ))}
      </ol>
    </section>
  );
}

/** Links to the next step from pages other than Today. */
export function NextStepBanner() {
  const { next, progressText } = useSetupProgress() ?? {};
  const { pathname } = useLocation();
  if (!next || next.to === pathname) return null;
  return (
    <Banner
      tone="accent"
      action={{ label: `Next: ${next.title}`, to: next.to }}
    >
      <b>Getting your first trip ready:</b> {progressText}
    </Banner>
  );
}
