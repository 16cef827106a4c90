// One stop of the timeline. It opens for editing, and stays open while faulty.

import { Box, Text, UnstyledButton } from '@mantine/core';
import { ArrowDown, ArrowUp, Plus, Trash2 } from 'lucide-react';
import { RowMenu } from '../../components/RowMenu';
import { StatusPill } from '../../components/StatusPill';
import { isAtWorkplace, stopTitle } from './routeDraft';
import { StopFields, type StopFieldsProps } from './StopFields';
import classes from './StopList.module.css';

export function StopRow({
  onRemove,
  ...fields
}: StopFieldsProps & { onRemove: () => void }) {
  const { form, editing, stop, index } = fields;
  const { length } = form.values.stops;
  const title = stopTitle(stop, index);
  const isFaulty = Object.keys(form.errors).some(path =>
    path.startsWith(`stops.${index}.`)
  );
  const isOpen = isFaulty || editing.openKey === stop.key;

  return (
    <li className={classes.stop}>
      <div className={classes.heading}>
        <UnstyledButton
          className={classes.summary}
          aria-expanded={isOpen}
          onClick={() => editing.open(isOpen ? undefined : stop.key)}
        >
          <span className={classes.number}>{index + 1}</span>
          <Box component="span" display="grid" flex={1}>
            <Text span fw={600} lh={1.35} miw={0}>
              {title}
            </Text>
            {!isOpen && (
              <Text span size="xs" c="dimmed" truncate>
                {stop.meetingPoint}
              </Text>
            )}
          </Box>
          {length > 1 && isAtWorkplace(form.values, stop) && (
            <StatusPill tone="neutral">Workplace</StatusPill>
          )}
          <Text span size="sm" c="dimmed">
            +{stop.offsetMin || 0} min
          </Text>
        </UnstyledButton>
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
            {
              label: 'Add a stop after',
              icon: Plus,
              onClick: () => editing.addAfter(index),
            },
            length > 1 && {
              label: 'Remove',
              icon: Trash2,
              danger: true,
              onClick: onRemove,
            },
          ]}
        />
      </div>
      {isOpen && <StopFields {...fields} />}
    </li>
  );
}
