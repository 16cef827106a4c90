// A table cell with a status over a remark on it.

import type { ReactNode } from 'react';
import type { Tone } from '../theme/theme';
import { StatusPill } from './StatusPill';
import { TwoLines } from './TwoLines';

export interface Status {
  name: string;
  tone: Tone;
}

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
