// What My week says of a day: each leg's time, and every gap with its reason.

import type { LucideIcon } from 'lucide-react-native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Coffee from 'lucide-react-native/icons/coffee';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MapPin from 'lucide-react-native/icons/map-pin';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import type { Direction } from '@shiftline/shared/contracts/fields';
import { closuresAt, divertStops } from '@shiftline/shared/rules/closedStops';
import type { Time } from '@shiftline/shared/rules/time';
import { bookingOpensAt, timeAtStop } from '@shiftline/shared/rules/trips';
import { isLateWaitEnd } from '@shiftline/shared/rules/waitlist';
import { isLegGap, type LegPlan } from '@shiftline/shared/rules/weekLegs';
import type { DayPlan } from '@shiftline/shared/rules/weekPlan';
import { placeText } from '../../../helpers/text';
import { useFormat } from '../../../hooks/useFormat';
import { directionIcons } from '../../../theme/directionIcons';
import type { ColourName } from '../../../theme/theme';
import { HOME_END, type WeekDraft } from './useWeekDraft';

export interface DayNote {
  text: string;
  icon: LucideIcon;
  colour: ColourName;
  direction?: Direction;
}

const COLOURS: Partial<Record<LegPlan['state'], ColourName>> = {
  booked: 'good',
  book: 'muted',
  switch: 'accent',
  cancel: 'bad',
};

export function useDayNotes({ stop, days, steps }: WeekDraft) {
  const { t } = useTranslation();
  const format = useFormat();
  const hasPlans = days.some(({ pattern }) => pattern);

  /** The first says how the leg stands. */
  function legNotes(date: string, leg: LegPlan): [DayNote, ...DayNote[]] {
    const { direction, state, trip, held, wait, insteadOf } = leg;
    const asked = stop.choiceFor(leg);
    const bus = trip ?? held ?? {};
    const route = stop.routeTo(direction);
    const stops = route ? divertStops(route, bus, asked) : asked;
    const [closure] = closuresAt(bus, [asked.pickup?.id, asked.dropOff?.id]);
    const timeOf = (at?: Time) => (at ? format.timeOn(date, at) : '');
    const pickupOn = (leavesAt?: Time) =>
      timeOf(
        leavesAt && timeAtStop(leavesAt, stops.pickup ?? { offsetMin: 0 })
      );
    const departAt = trip?.departAt ?? insteadOf;
    const values = {
      time: departAt ? pickupOn(departAt) : timeOf(wait?.pickupAt),
      usual: pickupOn(insteadOf),
      held: timeOf(held?.pickupAt),
      place: wait ? placeText(wait.place) : '',
      opens: departAt
        ? format.timeOn(format.today, bookingOpensAt(departAt))
        : '',
    };
    const plainKey = state === 'book' && insteadOf ? 'insteadOf' : state;
    const key =
      plainKey === 'no_trip' || plainKey === 'unwanted'
        ? (`${plainKey}_${direction}` as const)
        : plainKey;

    const waits = state === 'wait' || state === 'waiting';
    const takes = state === 'book' || state === 'switch' || state === 'wait';
    const heldStop =
      direction === 'to_work' ? held?.stopName : held?.destinationName;
    const stopName =
      state === 'booked' ? heldStop : takes && stops[HOME_END[direction]]?.name;
    const note = (text: string, icon: LucideIcon, colour: ColourName) => ({
      text,
      icon,
      colour,
      direction,
    });

    const notes: [DayNote, ...DayNote[]] = [
      note(
        t(`week.leg.${key}`, values),
        waits ? Hourglass : directionIcons[direction],
        COLOURS[state] ?? 'warning'
      ),
    ];
    for (const step of steps)
      if (
        step.kind === 'wait' &&
        step.seat.tripId === trip?.id &&
        step.until &&
        isLateWaitEnd(direction, step.pickupAt, step.until)
      ) {
        const text = t('waitlist.howLong.until', format.dayAndTime(step.until));
        notes.push(note(text, Hourglass, 'warning'));
      }
    if (closure && (takes || state === 'booked')) {
      const text = t('booking.stopClosed', { stop: closure.stopName });
      notes.push(note(text, TriangleAlert, 'warning'));
    }
    if (stopName && stopName !== stop.nameOn(direction)) {
      const text = t(`week.note.otherStop.${direction}`, { stop: stopName });
      notes.push(note(text, MapPin, 'muted'));
    }
    if (takes && leg.missesShift) {
      const text = t(`week.note.missesShift.${direction}`);
      notes.push(note(text, TriangleAlert, 'warning'));
    }
    const keepsSeat = waits || state === 'book' || isLegGap(state);
    if (held?.status === 'booked' && keepsSeat) {
      const text = t('week.note.keeps', values);
      notes.push(note(text, directionIcons[direction], 'muted'));
    }
    if (wait && state !== 'waiting') {
      const text = t('week.note.leaves', { time: timeOf(wait.pickupAt) });
      notes.push(note(text, Hourglass, 'bad'));
    }
    return notes;
  }

  function dayNotes(day: DayPlan): DayNote[] {
    const { date, ticked, legs, hindrance, closedFor: name, rest, taxi } = day;
    const told = legs.filter(({ held, wait }) => ticked || held || wait);
    const notes = told.flatMap((leg): DayNote[] => {
      const { direction, state } = leg;
      if (taxi?.direction !== direction || state !== 'unwanted')
        return legNotes(date, leg);
      const text = t('requests.summary.taxi');
      return [{ text, direction, icon: CarTaxiFront, colour: 'good' }];
    });
    // A stop that is closed both ways is named once.
    if (notes.length > 0)
      return [...new Map(notes.map(note => [note.text, note])).values()];
    if (name !== undefined) {
      const text = t(name ? 'week.rest.closure' : 'week.rest.noBuses', {
        name,
      });
      const colour = hindrance && !name ? 'warning' : 'muted';
      return [{ text, colour, icon: CalendarX }];
    }
    if (hindrance) return legNotes(date, hindrance);
    const text = t(`week.rest.${rest ?? (hasPlans ? 'off' : 'unbooked')}`);
    return [{ text, icon: Coffee, colour: 'muted' }];
  }

  return { legNotes, dayNotes };
}
