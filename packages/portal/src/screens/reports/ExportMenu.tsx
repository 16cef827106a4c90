// Downloads the range's bookings, attendance, trips or operators' counts.

import { Button, Group, Popover, Stack } from '@mantine/core';
import {
  exportsApi,
  type ExportName,
  type FileFormat,
  type Report,
  type ReportRange,
} from '@shiftline/shared/contracts/admin/reports';
import { countOf } from '@shiftline/shared/rules/counts';
import { Download } from 'lucide-react';
import { TwoLines } from '../../components/TwoLines';
import { dotJoin } from '../../helpers/format';
import { useDownload } from '../../hooks/queries/downloads';

interface ExportFile {
  name: ExportName;
  title: string;
  description: string;
  rows: (report: Report) => number;
}

const FILES: ExportFile[] = [
  {
    name: 'bookings',
    title: 'Bookings',
    description: 'Cancelled ones included',
    rows: ({ totals }) => totals.booked + totals.cancelled,
  },
  {
    name: 'attendance',
    title: 'Attendance',
    description: 'Check-ins and no-shows',
    rows: ({ totals }) => totals.attended + totals.noShows,
  },
  {
    name: 'trips',
    title: 'Trips',
    description: 'Seats, riders and lateness',
    rows: ({ totals }) => totals.trips + totals.cancelledTrips,
  },
  {
    name: 'operators',
    title: 'Operators',
    description: 'Trips by line, for the invoice',
    rows: ({ operators }) => operators.length,
  },
];

interface ExportButtonProps {
  file: ExportFile;
  range: ReportRange;
  format: FileFormat;
}

function ExportButton({ file, range, format }: ExportButtonProps) {
  const download = useDownload(exportsApi[file.name]);
  const label = format === 'xlsx' ? 'Excel' : 'CSV';
  return (
    <Button
      aria-label={`${file.title} as ${label}`}
      variant={format === 'xlsx' ? 'light' : 'default'}
      loading={download.isPending}
      onClick={() => download.run({ query: { ...range, format } })}
    >
      {label}
    </Button>
  );
}

interface ExportMenuProps {
  range: ReportRange;
  report: Report | undefined;
}

export function ExportMenu({ range, report }: ExportMenuProps) {
  return (
    <Popover
      position="bottom-end"
      shadow="md"
      radius="lg"
      trapFocus
      returnFocus
      keepMounted
    >
      <Popover.Target>
        <Button leftSection={<Download size={16} />}>Export</Button>
      </Popover.Target>
      <Popover.Dropdown p="md">
        <Stack gap="sm">
          {FILES.map(file => (
            <Group key={file.name} justify="space-between" gap="lg">
              <TwoLines
                primary={file.title}
                secondary={dotJoin(
                  report && countOf(file.rows(report), 'row'),
                  file.description
                )}
              />
              <Group gap="xs">
                <ExportButton file={file} range={range} format="xlsx" />
                <ExportButton file={file} range={range} format="csv" />
              </Group>
            </Group>
          ))}
        </Stack>
      </Popover.Dropdown>
    </Popover>
  );
}
