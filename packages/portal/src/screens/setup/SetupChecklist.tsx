// Leads a new organisation to its first bookable trip, then goes away.

import { Progress, Text, Title } from '@mantine/core';
import { ArrowRight, Check } from 'lucide-react';
import { Link } from 'react-router';
import classes from './SetupChecklist.module.css';
import { useSetupProgress } from './useSetupProgress';

const TITLE = 'Get your first trip ready to book';

export function SetupChecklist() {
  const progress = useSetupProgress();
  if (!progress) return null;

  const { steps, next, percent, tally } = progress;
  return (
    <section aria-label={TITLE} className={classes.card} data-no-print>
      <div className={classes.heading}>
        <Title order={2} fz="xl">
          {TITLE}
        </Title>
        <Text size="sm" ml="auto">
          {tally}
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
              <span className={classes.words}>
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
