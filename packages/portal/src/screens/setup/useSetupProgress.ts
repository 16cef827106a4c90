// The steps to a new organisation's first bookable trip, and which comes next.

import {
  settingsApi,
  type Checklist,
} from '@shiftline/shared/contracts/admin/settings';
import { useApiQuery } from '../../hooks/useApi';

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
    // Going on to a vehicle says that no return is wanted.
    next: left.find(({ key }) => key !== 'returnRoute' || !done.vehicle),
    percent: (100 * doneCount) / steps.length,
    tally: `${doneCount} of ${steps.length} done`,
  };
}
