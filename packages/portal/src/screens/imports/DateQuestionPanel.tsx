// Asks whether the day or the month comes first, when the file can't tell.

import { Button, Group, Stack } from '@mantine/core';
import {
  dateOrderSchema,
  type DateQuestion,
} from '@shiftline/shared/contracts/admin/imports';
import { CalendarSearch } from 'lucide-react';
import { EmptyState } from '../../components/EmptyState';
import { FailureBanner } from '../../components/FailureBanner';
import { PagePanel } from '../../components/Panel';
import { useRecheck } from '../../hooks/useImports';
import { readingOf } from './words';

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
    <PagePanel>
      <EmptyState
        icon={CalendarSearch}
        tone="warning"
        title={`Which date is ${question.example}?`}
        action={answers}
      >
        The dates in this file don’t show whether the day or the month comes
        first. Your answer applies to the whole column.
      </EmptyState>
    </PagePanel>
  );
}
