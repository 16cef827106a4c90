// The few things that most need attention, each with the way to mend it.

import { Button } from '@mantine/core';
import { useState } from 'react';
import { Banner } from '../../components/Banner';
import { AnnounceDialog } from '../announce/AnnounceDialog';
import { EditTripDialog } from '../trips/EditTripDialog';
import type { BoardRow } from './boardRows';
import classes from './TodayScreen.module.css';
import { useConcerns, type Concern } from './useConcerns';

const SHOWN_AT_FIRST = 3;

interface AttentionListProps {
  rows: BoardRow[];
  neverRan: number;
}

export function AttentionList({ rows, neverRan }: AttentionListProps) {
  const concerns = useConcerns(rows, neverRan);
  const [expanded, setExpanded] = useState(false);
  const [opened, setOpened] =
    useState<Extract<Concern['remedy'], { dialog: string }>>();
  const close = () => setOpened(undefined);
  const shown = expanded ? concerns : concerns.slice(0, SHOWN_AT_FIRST);

  return (
    <>
      {concerns.length > 0 && (
        <section aria-label="Needs attention" className={classes.attention}>
          {shown.map(({ id, headline, detail, remedy }) => (
            <Banner
              key={id}
              tone="warning"
              remedy={
                'to' in remedy
                  ? remedy
                  : { label: remedy.label, onClick: () => setOpened(remedy) }
              }
            >
              <b>{headline}</b> {detail}
            </Banner>
          ))}
          {concerns.length > SHOWN_AT_FIRST && (
            <Button
              variant="light"
              color="warning"
              size="xs"
              aria-expanded={expanded}
              onClick={() => setExpanded(!expanded)}
            >
              {expanded
                ? 'Show fewer'
                : `Show ${concerns.length - SHOWN_AT_FIRST} more`}
            </Button>
          )}
        </section>
      )}
      {opened?.dialog === 'edit' && (
        <EditTripDialog tripId={opened.tripId} onClose={close} />
      )}
      {opened?.dialog === 'announce' && (
        <AnnounceDialog
          trips={rows.map(({ trip }) => trip)}
          tripId={opened.tripId}
          onClose={close}
        />
      )}
    </>
  );
}
