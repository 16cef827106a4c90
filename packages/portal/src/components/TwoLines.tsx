// A table cell with a primary line, which may be a link, and a secondary one.

import { Anchor, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import classes from './TwoLines.module.css';

interface TwoLinesProps {
  primary: ReactNode;
  secondary?: ReactNode;
  /** The primary line isn't bold. */
  plain?: boolean;
  to?: string | null;
  onClick?: () => void;
}

function Name({ primary, to, onClick }: TwoLinesProps) {
  const name = { className: classes.name, children: primary };
  if (to) return <Anchor component={Link} to={to} {...name} />;
  if (onClick)
    return (
      <Anchor component="button" type="button" onClick={onClick} {...name} />
    );
  return <div {...name} />;
}

export function TwoLines(props: TwoLinesProps) {
  return (
    <div className={classes.cell} data-plain={props.plain}>
      <Name {...props} />
      {props.secondary && (
        <Text component="div" size="xs" c="dimmed">
          {props.secondary}
        </Text>
      )}
    </div>
  );
}
