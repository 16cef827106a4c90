// One stop in the list, with its fields. It stays open while it has an error.

import {
  Checkbox,
  NumberInput,
  Text,
  TextInput,
  UnstyledButton,
  useMatches,
} from '@mantine/core';
import type { MeasuredTimes } from '@shiftline/shared/contracts/admin/routes';
import { countOf } from '@shiftline/shared/rules/counts';
import { ArrowDown, ArrowUp, Construction, Plus } from 'lucide-react';
import { useEffect, useRef } from 'react';
import { REMOVE, RowMenu } from '../../components/RowMenu';
import { StatusPill } from '../../components/StatusPill';
import { unitSuffix } from '../../components/unitSuffix';
import { MAX_PASTED_LENGTH } from '../../helpers/coordinates';
import { dotJoin } from '../../helpers/format';
import {
  isAtWorkplace,
  NO_PLACE,
  stopPoint,
  stopTitle,
  type StopDraft,
} from './routeDraft';
import classes from './StopList.module.css';
import type { RouteForm } from './useRouteForm';
import type { StopEditing } from './useStopEditing';

const LINK_WITHOUT_PLACE =
  'This link holds no coordinates. Open it, and paste the full address from the browser’s bar.';

interface StopFieldsProps {
  form: RouteForm;
  editing: StopEditing;
  stop: StopDraft;
  index: number;
}

function StopFields({ form, editing, stop, index }: StopFieldsProps) {
  const path = `stops.${index}`;
  const point = stopPoint(stop);
  const isEmptyLink = !point && /:\/\/|goo\.gl/.test(stop.coordinates);

  function normaliseCoordinates() {
    if (!point) return;
    editing.place(index, point);
    editing.fitMap();
  }

  return (
    <div
      role="group"
      aria-label={`Stop ${index + 1}`}
      className={classes.fields}
      onFocus={() => editing.open(stop.key)}
    >
      <TextInput
        label="Stop name"
        autoComplete="off"
        autoFocus={index > 0 && !stop.name && editing.openKey === stop.key}
        {...form.getInputProps(`${path}.name`)}
      />
      <NumberInput
        label="After departure"
        {...unitSuffix('min')}
        {...form.getInputProps(`${path}.offsetMin`)}
      />
      <TextInput
        label="Coordinates"
        placeholder="Latitude, longitude or a map link"
        autoComplete="off"
        maxLength={MAX_PASTED_LENGTH}
        value={stop.coordinates}
        error={
          isEmptyLink
            ? LINK_WITHOUT_PLACE
            : form.errors[`${path}.lat`] && NO_PLACE
        }
        onChange={event =>
          editing.setCoordinates(index, event.currentTarget.value)
        }
        onBlur={normaliseCoordinates}
      />
      <TextInput
        label="Meeting point (optional)"
        placeholder="Where exactly to wait"
        autoComplete="off"
        {...form.getInputProps(`${path}.meetingPoint`)}
      />
      {form.values.stops.length > 1 && (
        <Checkbox
          label="This stop is at the workplace"
          py={4}
          checked={isAtWorkplace(form.values, stop)}
          onChange={event =>
            form.setFieldValue(
              `${path}.atWorkplace`,
              event.currentTarget.checked
            )
          }
        />
      )}
    </div>
  );
}

type MeasuredStop = MeasuredTimes['stops'][number];

function describeUse(stop: MeasuredStop) {
  const { riders, isMeasured, offsetMin, earlyRuns, runs } = stop;
  return dotJoin(
    riders > 0 && countOf(riders, 'rider'),
    isMeasured && `measured +${offsetMin} min`,
    isMeasured && earlyRuns > 0 && `bus early on ${earlyRuns} of ${runs} runs`
  );
}

interface StopRowProps extends StopFieldsProps {
  measured: MeasuredStop | undefined;
  readOnly: boolean;
  isClosed: boolean;
  /** Closes it for some days. A stop that isn't saved yet has none. */
  onClose: (() => void) | undefined;
  onRemove: () => void;
}

export function StopRow({
  measured,
  readOnly,
  isClosed,
  onClose,
  onRemove,
  ...fields
}: StopRowProps) {
  const { form, editing, stop, index } = fields;
  const { length } = form.values.stops;
  const title = stopTitle(stop, index);
  const hasError = Object.keys(form.errors).some(path =>
    path.startsWith(`stops.${index}.`)
  );
  const isChosen = editing.openKey === stop.key;
  const isOpen = hasError || isChosen;

  // Scrolls to a stop chosen on the map, unless that would scroll the map away.
  const row = useRef<HTMLLIElement>(null);
  const besideMap = useMatches({ base: false, md: true });
  useEffect(() => {
    if (isChosen && besideMap)
      row.current?.scrollIntoView({ block: 'nearest' });
  }, [isChosen, besideMap]);

  return (
    <li ref={row} className={classes.stop}>
      <div className={classes.heading}>
        <UnstyledButton
          className={classes.summary}
          aria-expanded={isOpen}
          onClick={() => editing.open(isOpen ? undefined : stop.key)}
        >
          <span className={classes.number}>{index + 1}</span>
          <span className={classes.text}>
            <Text span fw={600} lh={1.35}>
              {title}
            </Text>
            {!isOpen &&
              (stopPoint(stop) ? (
                <Text span size="xs" c="dimmed" lineClamp={2}>
                  {stop.meetingPoint}
                </Text>
              ) : (
                <Text span size="xs" c="warning">
                  Needs coordinates
                </Text>
              ))}
            {measured && (
              <Text span size="xs" c="dimmed">
                {describeUse(measured)}
              </Text>
            )}
          </span>
          <span className={classes.details}>
            {isClosed && <StatusPill tone="warning">Closed</StatusPill>}
            {length > 1 && isAtWorkplace(form.values, stop) && (
              <StatusPill tone="neutral">Workplace</StatusPill>
            )}
            <Text span size="sm" c="dimmed">
              +{stop.offsetMin || 0} min
            </Text>
          </span>
        </UnstyledButton>
        {!readOnly && (
          <RowMenu
            label={`Actions for ${title}`}
            items={[
              index > 0 && {
                label: 'Move earlier',
                icon: ArrowUp,
                onClick: () => editing.swap(index, index - 1),
              },
              index < length - 1 && {
                label: 'Move later',
                icon: ArrowDown,
                onClick: () => editing.swap(index, index + 1),
              },
              editing.hasRoom && {
                label: 'Add a stop after',
                icon: Plus,
                onClick: () => editing.add(index),
              },
              onClose !== undefined && {
                label: 'Close for a while',
                icon: Construction,
                onClick: onClose,
              },
              length > 1 && { ...REMOVE, onClick: onRemove },
            ]}
          />
        )}
      </div>
      {isOpen && <StopFields {...fields} />}
    </li>
  );
}
