// Named facts in two columns. Those without a value are left out.

import type { ReactNode } from 'react';
import classes from './DetailList.module.css';

export function DetailList({
  details,
  oneColumn,
}: {
  oneColumn?: boolean;
  details: Record<string, ReactNode>;
}) {
  return (
    <dl className={classes.details} data-one-column={oneColumn}>
      {Object.entries(details)
        .filter(([, value]) => value)
        .map(([name, value]) => (
          <div key={name}>
            <dt>{name}</dt>
            <dd>{value}</dd>
          </div>
        ))}
    </dl>
  );
}
