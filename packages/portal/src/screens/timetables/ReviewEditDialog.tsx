// Reviews and saves a timetable's edit, or the undoing of a planned change.

import { Text } from '@mantine/core';
import {
  TIMETABLE_TERMS,
  timetablesApi,
  type NamedTerms,
  type Timetable,
  type TimetableTerms,
} from '@shiftline/shared/contracts/admin/timetables';
import { usersApi } from '@shiftline/shared/contracts/admin/users';
import { vehiclesApi } from '@shiftline/shared/contracts/admin/vehicles';
import { MAX_PAGE_SIZE } from '@shiftline/shared/contracts/paging';
import { addDays, formatDate } from '@shiftline/shared/rules/time';
import {
  pickTerms,
  termsOn,
  termsThatDiffer,
} from '@shiftline/shared/rules/timetables';
import { Banner } from '../../components/Banner';
import { DetailList } from '../../components/DetailList';
import {
  LONG_TIMEOUT,
  useApiMutation,
  useApiQuery,
  useRecord,
} from '../../hooks/queries/api';
import { useOrgTime } from '../../hooks/useOrgTime';
import { MissedShiftWarning } from '../shifts/MissedShiftWarning';
import { plannedChanges, TERM_LABELS, wordTerms } from './plannedChanges';
import { ScheduleReviewDialog } from './ScheduleReviewDialog';

export interface DatedEdit {
  terms: Partial<TimetableTerms>;
  applyFrom: string;
  applyUntil?: string;
}

/** For each planned change, the edit that undoes it and leaves later ones. */
export const undoingEdits = (timetable: Timetable): DatedEdit[] =>
  plannedChanges(timetable).map(({ applyFrom, before, terms }, index, all) => {
    const next = all
      .slice(index + 1)
      .find(later => later.terms.some(term => terms.includes(term)));
    return {
      terms: pickTerms(before, terms),
      applyFrom,
      applyUntil: next && addDays(next.applyFrom, -1),
    };
  });

/** The API has no read by id. A timetable never changes route, so that finds it. */
function useLatestTimetable(opened: Timetable): Timetable {
  const { data, isFetchedAfterMount } = useApiQuery(timetablesApi.list, {
    query: { routeId: opened.routeId, pageSize: MAX_PAGE_SIZE },
  });
  const latest = data?.items.find(({ id }) => id === opened.id);
  return isFetchedAfterMount && latest ? latest : opened;
}

function OldAndNew({ old, next }: { old: NamedTerms; next: TimetableTerms }) {
  const driverName = useRecord(usersApi.get, next.driverId).data?.fullName;
  const plate = useRecord(vehiclesApi.get, next.vehicleId).data?.plate;
  const was = wordTerms(old);
  const will = wordTerms({
    ...old,
    ...next,
    driverName: driverName ?? '…',
    plate: plate ?? '…',
  });
  const details = termsThatDiffer(old, next).map(term => [
    TERM_LABELS[term],
    <>
      {will[term]}{' '}
      <Text span size="sm" c="dimmed">
        was {was[term]}
      </Text>
    </>,
  ]);
  return <DetailList details={Object.fromEntries(details)} />;
}

interface ReviewEditDialogProps {
  /** The timetable that the edit began with. */
  opened: Timetable;
  edit: DatedEdit;
  onClose: () => void;
  /** Returns to the form, if there is one. */
  onBack?: () => void;
}

/** Applies the edit to the latest version, to keep another admin's changes. */
export function ReviewEditDialog({
  opened,
  edit: { terms, ...dates },
  onClose,
  onBack,
}: ReviewEditDialogProps) {
  const { today } = useOrgTime();
  const timetable = useLatestTimetable(opened);
  const { id, routeId, version } = timetable;
  const old = termsOn<NamedTerms>(timetable, dates.applyFrom);
  const fields = { routeId, ...pickTerms(old), ...terms };
  const scope = { ...dates, only: TIMETABLE_TERMS.filter(one => one in terms) };
  const preview = useApiQuery(timetablesApi.preview, {
    body: { id, fields, ...scope },
  });
  const save = useApiMutation(timetablesApi.update, {
    ...LONG_TIMEOUT,
    toast: 'Timetable saved',
  });
  const body = { ...fields, ...scope, versionRead: version };
  const isSaved = termsThatDiffer(old, fields).length === 0;
  const day = dates.applyFrom > today ? formatDate(dates.applyFrom) : 'today';
  return (
    <ScheduleReviewDialog
      key={version}
      title={`Change this timetable from ${day}?`}
      confirmLabel="Save changes"
      cancelLabel={onBack ? 'Back' : 'Cancel'}
      preview={preview}
      onConfirm={() => save.mutateAsync({ params: { id }, body }).then(onClose)}
      onClose={onBack ?? onClose}
    >
      {version !== opened.version && !save.isPending && (
        <Banner tone={isSaved ? 'good' : 'warning'}>
          <b>This timetable has changed since you opened it.</b>{' '}
          {isSaved
            ? 'It already has your edit.'
            : 'Saving keeps that change, except in the fields that you edited too.'}
        </Banner>
      )}
      <OldAndNew old={old} next={fields} />
      <MissedShiftWarning
        routeId={routeId}
        from={old.departTime}
        to={fields.departTime}
      />
    </ScheduleReviewDialog>
  );
}
