// One stop of the timeline. It opens for editing, and stays open while faulty.

import { Text, UnstyledButton, useMatches } from '@mantine/core';
import { ArrowDown, ArrowUp, Plus, Trash2 } from 'lucide-react';
import { useEffect, useRef } from 'react';
import { RowMenu } from '../../components/RowMenu';
import { StatusPill } from '../../components/StatusPill';
import { isAtWorkplace, pointOf, stopTitle } from './routeDraft';
import { StopFields, type StopFieldsProps } from './StopFields';
import classes from './StopList.module.css';

interface StopRowProps extends StopFieldsProps {
  readOnly: boolean;
  onRemove: () => void;
}

export function StopRow({ readOnly, onRemove, ...fields }: StopRowProps) {
  const { form, editing, stop, index } = fields;
  const { length } = form.values.stops;
  const title = stopTitle(stop, index);
  const isFaulty = Object.keys(form.errors).some(path =>
    path.startsWith(`stops.${index}.`)
  );
  const isChosen = editing.openKey === stop.key;
  const isOpen = isFaulty || isChosen;

  // It may have been chosen on the map. Under the map, scrolling would hide that.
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
          <span className={classes.words}>
            <Text span fw={600} lh={1.35}>
              {title}
            </Text>
            {!isOpen &&
              (pointOf(stop) ? (
                <Text span size="xs" c="dimmed" lineClamp={2}>
                  {stop.meetingPoint}
                </Text>
              ) : (
                <Text span size="xs" c="warning">
                  Needs coordinates
                </Text>
              ))}
          </span>
          <span className={classes.facts}>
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
              length > 1 && {
                label: 'Remove',
                icon: Trash2,
                danger: true,
                onClick: onRemove,
              },
            ]}
          />
        )}
      </div>
      {isOpen && <StopFields {...fields} />}
    </li>
  );
}
