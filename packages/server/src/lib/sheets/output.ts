// A table on its way out to a file.

import type { Readable } from 'node:stream';

/** A Date's UTC fields are what the cell shows: Excel knows no timezones. */
export type OutputCell = string | number | Date | null;

export interface OutputColumn {
  title: string;
  /** In characters. */
  width: number;
  shows?: 'date' | 'dateTime' | 'time';
  /** The range whose values the column offers in a drop-down. */
  choices?: string;
}

export interface OutputSheet {
  name: string;
  columns: OutputColumn[];
  batches: AsyncIterable<OutputCell[][]> | Iterable<OutputCell[][]>;
}

export interface Download {
  name: string;
  content: Readable;
}
