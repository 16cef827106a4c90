// Asks whether the day or the month comes first, when the file can't tell.

import { Button, Group, Stack } from '@mantine/core';
import {
  dateOrderSchema,
  type DateOrder,
  type DateQuestion,
} from '@shiftline/shared/contracts/admin/imports';
import { formatDate } from '@shiftline/shared/rules/time';
import { CalendarSearch } from 'lucide-react';
import { EmptyState } from '../../components/EmptyState';
import { FailureBanner } from '../../components/FailureBanner';
import { Panel } from '../../components/Panel';
import { useRecheck } from '../../hooks/useImports';

const ORDER_NAMES: Record<DateOrder, string> = {
  day_first: 'Day first',
  month_first: 'Month first',
};

/** "Day first: 2 March 2027" */
export function readingOf({ readings }: DateQuestion, order: DateOrder) {
  const date = readings[order];
  return (
    ORDER_NAMES[order] + (date ? `: ${formatDate(date, 'D MMMM YYYY')}` : '')
  );
}

interface DateQuestionPanelProps {
  importId: string;
  question: DateQuestion;
}

export function DateQuestionPanel({
  importId,
  question,
}: DateQuestionPanelProps) {
  const recheck = useRecheck(importId);
  const answers = (
    <Stack>
      <Group justify="center" gap="xs">
        {dateOrderSchema.options.map(dateOrder => (
          <Button
            key={dateOrder}
            variant="light"
            loading={
              recheck.isPending && recheck.variables.dateOrder === dateOrder
            }
            onClick={() => recheck.mutate({ dateOrder })}
          >
            {readingOf(question, dateOrder)}
          </Button>
        ))}
      </Group>
      <FailureBanner error={recheck.error} />
    </Stack>
  );
  return (
    <Panel flex={1} display="flex">
      <EmptyState
        icon={CalendarSearch}
        tone="warning"
        title={`Which date is ${question.example}?`}
        action={answers}
      >
        The dates in this file don’t show whether the day or the month comes
        first. Your answer applies to the whole column.
      </EmptyState>
    </Panel>
  );
}
