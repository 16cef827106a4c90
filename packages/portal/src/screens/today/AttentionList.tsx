// Today's problems, each with the action that fixes it.

import { Button } from '@mantine/core';
import type { Today } from '@shiftline/shared/contracts/admin/today';
import { useState } from 'react';
import { Banner } from '../../components/Banner';
import { useDialog } from '../../hooks/useDialog';
import { BreakdownBanner } from '../trips/BreakdownBanner';
import { useAttentionItems } from './attentionItems';
import type { BoardRow } from './boardRows';
import classes from './TodayScreen.module.css';

/** Urgent ones are never folded away, and don't count towards this. */
const SHOWN_AT_FIRST = 3;

interface AttentionListProps {
  rows: BoardRow[];
  today: Today;
}

export function AttentionList({ rows, today }: AttentionListProps) {
  const dialog = useDialog();
  const items = useAttentionItems(rows, today, dialog);
  const [expanded, setExpanded] = useState(false);
  const brokenDown = rows.filter(row => row.condition.kind === 'broken_down');
  const others = items.filter(({ isUrgent }) => !isUrgent);
  const shown = [
    ...items.filter(({ isUrgent }) => isUrgent),
    ...(expanded ? others : others.slice(0, SHOWN_AT_FIRST)),
  ];

  return (
    <>
      {brokenDown.length + items.length > 0 && (
        <section aria-label="Needs attention" className={classes.attention}>
          {brokenDown.map(({ trip, progress }) => (
            <BreakdownBanner
              key={trip.id}
              trip={trip}
              progress={progress}
              dialog={dialog}
            />
          ))}
          {shown.map(({ id, headline, detail, action, isUrgent }) => (
            <Banner
              key={id}
              tone={isUrgent ? 'bad' : 'warning'}
              action={action}
            >
              <b>{headline}</b> {detail}
            </Banner>
          ))}
          {others.length > SHOWN_AT_FIRST && (
            <Button
              variant="light"
              color="warning"
              size="xs"
              aria-expanded={expanded}
              onClick={() => setExpanded(!expanded)}
            >
              {expanded
                ? 'Show fewer'
                : `Show ${others.length - SHOWN_AT_FIRST} more`}
            </Button>
          )}
        </section>
      )}
      {dialog.element}
    </>
  );
}
