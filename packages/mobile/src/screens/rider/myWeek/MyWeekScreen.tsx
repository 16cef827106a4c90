// My week: each coming day with both its legs, booked or changed in one go.

import MapPin from 'lucide-react-native/icons/map-pin';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  partnersOf,
  patternKey,
  type DayPattern,
} from '@shiftline/shared/rules/dayPatterns';
import { gapsOf, type DayPlan } from '@shiftline/shared/rules/weekPlan';
import { ChoiceSheet } from '../../../components/ChoiceSheet';
import { Footnote } from '../../../components/Footnote';
import { Icon } from '../../../components/Icon';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { combineQueries, QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { useAsk } from '../../../context/QuestionContext';
import { useErrorToast } from '../../../context/ToastContext';
import { useAbsences } from '../../../hooks/queries/absences';
import { useBookings } from '../../../hooks/queries/bookings';
import { useMyRequests } from '../../../hooks/queries/requests';
import { useMyRoster } from '../../../hooks/queries/roster';
import { useMyRoutes } from '../../../hooks/queries/routes';
import { useShifts } from '../../../hooks/queries/shifts';
import { useTrips } from '../../../hooks/queries/trips';
import { useWaits } from '../../../hooks/queries/waitlist';
import {
  outcomeText,
  useSaveWeek,
  useWeekOutlook,
} from '../../../hooks/queries/week';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { useFormat } from '../../../hooks/useFormat';
import type { StepOutcome } from '../../../services/seatChanges';
import { NoRouteState } from '../NoRouteState';
import { DayRow } from './DayRow';
import { DaySheet } from './DaySheet';
import { DeparturePicker, PatternPicker } from './Pickers';
import { SaveWeekButton } from './SaveWeekButton';
import { useDayNotes } from './useDayNotes';
import { useWeekDraft, type WeekData, type WeekDraft } from './useWeekDraft';

export function MyWeekScreen() {
  const { t } = useTranslation();
  const query = combineQueries<WeekData>({
    outlook: useWeekOutlook(),
    routes: useMyRoutes(),
    trips: useTrips(),
    bookings: useBookings(),
    waits: useWaits(),
    shifts: useShifts(),
    roster: useMyRoster(),
    absences: useAbsences(),
    requests: useMyRequests(),
  });

  return query.data?.routes.length ? (
    <WeekEditor data={query.data} onRefresh={query.refetch} />
  ) : (
    <Screen back title={t('week.title')}>
      <QueryView query={query}>{() => <NoRouteState />}</QueryView>
    </Screen>
  );
}

function sourceOf({ roster, outlook }: WeekData, days: DayPlan[]) {
  if (roster.days.some(day => days.some(({ date }) => date === day.date)))
    return 'roster';
  if (outlook.usualRides.length === 0) return 'none';
  return outlook.rotationWeeks > 1 ? 'rotation' : 'habit';
}

interface WeekEditorProps {
  data: WeekData;
  onRefresh: () => unknown;
}

function WeekEditor({ data, onRefresh }: WeekEditorProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const ask = useAsk();
  const closeScreen = useCloseScreen();
  const showError = useErrorToast();
  const draft = useWeekDraft(data);
  const { legNotes, dayNotes } = useDayNotes(draft);
  const saving = useSaveWeek();
  // 'stop', or a day's date.
  const [sheet, setSheet] = useState<string>();
  const closeSheet = () => setSheet(undefined);
  const { days, stop } = draft;
  const openDay = days.find(({ date }) => date === sheet);

  /** A day with no shift of its own takes that of the ticked day before it. */
  function toggle({ date, ticked, pattern: own }: DayPlan) {
    const others = days.filter(day => day.ticked);
    const model = others.filter(day => day.date < date).at(-1) ?? others[0];
    const pattern = own ?? model?.pattern ?? draft.onlyPattern;
    if (pattern) draft.setDay(date, { pattern, ticked: !ticked });
    else setSheet(date);
  }

  function chooseForWeek(pattern: DayPattern) {
    draft.setWeek(pattern);
    if (!stop.current) setSheet('stop');
  }

  /** A week that is left with gaps doesn't close until the rider has seen them. */
  async function report(outcomes: StepOutcome[]) {
    const problems = [
      ...outcomes.flatMap(({ step, reason }) =>
        reason ? { ...step, reason } : []
      ),
      ...days.flatMap(day =>
        gapsOf(day).map(leg => ({
          ...leg,
          date: day.date,
          reason: legNotes(day.date, leg)[0].text,
        }))
      ),
    ]
      .sort((a, b) => a.date.localeCompare(b.date))
      .map(({ date, direction, reason }) =>
        t(`week.problem.${direction}`, { day: format.day(date), reason })
      );
    if (problems.length === 0) return closeScreen(outcomeText(outcomes));

    // Failed changes can be tried again, so going back is the main button.
    const canRetry = outcomes.some(({ result }) => result === 'failed');
    const [done, back] = [t('common.done'), t('week.problem.review')];
    const choseMain = await ask({
      title: outcomeText(outcomes),
      message: [t('week.problem.intro'), ...problems].join('\n'),
      confirmLabel: canRetry ? back : done,
      dismissLabel: canRetry ? done : back,
    });
    if (canRetry ? !choseMain : choseMain) closeScreen();
  }

  return (
    <Screen
      back
      title={t('week.title')}
      onRefresh={onRefresh}
      footer={
        <SaveWeekButton
          draft={draft}
          busy={saving.isPending}
          onChooseStop={() => setSheet('stop')}
          onSave={steps => saving.mutateAsync(steps).then(report, showError)}
        />
      }
    >
      <WeekPickers draft={draft} onChange={chooseForWeek} />
      <ListCard>
        <ListRow
          chevron
          leading={<Icon icon={MapPin} colour="accent" />}
          title={stop.current?.name ?? t('booking.chooseStop')}
          subtitle={stop.current?.meetingPoint}
          accessibilityHint={t('booking.detail.changeStop')}
          onPress={() => setSheet('stop')}
        />
      </ListCard>
      <ListCard>
        {days.map(day => (
          <DayRow
            key={day.date}
            day={day}
            notes={dayNotes(day)}
            disabled={saving.isPending}
            onToggle={() => toggle(day)}
            onOpen={() => setSheet(day.date)}
          />
        ))}
      </ListCard>
      <Footnote
        icon={Repeat}
        text={t(`week.source.${sourceOf(data, days)}`, {
          weeks: data.outlook.rotationWeeks,
        })}
      />
      <ChoiceSheet
        visible={sheet === 'stop'}
        title={t('booking.chooseStop')}
        options={stop.options.map(({ id, name, meetingPoint }) => ({
          value: id,
          label: name,
          note: meetingPoint,
        }))}
        value={stop.current?.id}
        onChoose={stop.choose}
        onClose={closeSheet}
      />
      {openDay && (
        <DaySheet
          draft={draft}
          day={openDay}
          notes={dayNotes(openDay)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

interface WeekPickersProps {
  draft: WeekDraft;
  onChange: (pattern: DayPattern) => void;
}

/** The shift of the ticked days. Without a shift, the bus home is a choice too. */
function WeekPickers({ draft, onChange }: WeekPickersProps) {
  const [first, ...others] = draft.days.flatMap(day =>
    day.ticked && !day.isUnderWay ? (day.pattern ?? []) : []
  );
  const shared =
    first && others.every(other => patternKey(other) === patternKey(first))
      ? first
      : undefined;
  const waysHome =
    shared && !shared.shift && typeof shared.to_work === 'number'
      ? partnersOf(draft.line, 'to_home', shared.to_work).sort((a, b) => a - b)
      : [];

  return (
    <>
      <PatternPicker draft={draft} value={shared} onChange={onChange} />
      {shared && waysHome.length > 1 && (
        <DeparturePicker
          draft={draft}
          direction="to_home"
          options={waysHome}
          value={
            others.every(({ to_home }) => to_home === shared.to_home)
              ? shared.to_home
              : null
          }
          onChange={to_home => onChange({ ...shared, to_home })}
        />
      )}
    </>
  );
}
