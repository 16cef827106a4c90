// A coloured status badge.

import { Badge } from '@mantine/core';
import type { ReactNode } from 'react';
import type { Tone } from '../theme/theme';
import { TwoLines } from './TwoLines';

interface StatusPillProps {
  tone: Tone;
  children: ReactNode;
}

export function StatusPill({ tone, children }: StatusPillProps) {
  return (
    <Badge
      component="span"
      variant="light"
      color={tone}
      h={24}
      fz={12}
      fw={600}
      tt="none"
      lts={0}
      miw="max-content"
    >
      {children}
    </Badge>
  );
}

export interface Status {
  name: string;
  tone: Tone;
}

/** A table cell: the pill, with a remark below it. */
export function StatusCell({
  name,
  tone,
  remark,
}: Status & { remark: ReactNode }) {
  return (
    <TwoLines
      primary={<StatusPill tone={tone}>{name}</StatusPill>}
      secondary={remark}
    />
  );
}
