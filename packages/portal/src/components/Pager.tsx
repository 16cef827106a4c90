// Pagination controls, with the range of rows shown.

import { Group, Pagination, Text } from '@mantine/core';
import { formatNumber } from '@shiftline/shared/rules/counts';
import { useEffect, useEffectEvent } from 'react';

interface PagerProps {
  page: number;
  pageSize: number;
  total: number;
  onChange: (page: number) => void;
}

export function Pager({ page, pageSize, total, onChange }: PagerProps) {
  const lastPage = Math.ceil(total / pageSize);
  const goToPage = useEffectEvent(onChange);
  // The list may have shrunk so that this page no longer exists.
  useEffect(() => {
    if (page > lastPage) goToPage(lastPage);
  }, [page, lastPage]);

  const first = formatNumber((page - 1) * pageSize + 1);
  const last = formatNumber(Math.min(page * pageSize, total));
  return (
    <Group justify="space-between" data-no-print>
      <Text size="xs" c="dimmed" aria-live="polite">
        {first}–{last} of {formatNumber(total)}
      </Text>
      <Pagination
        hideWithOnePage
        size={44}
        gap={4}
        total={lastPage}
        value={page}
        onChange={onChange}
        styles={{ control: { border: 0, fontSize: 14, fontWeight: 600 } }}
        getItemProps={number => ({ 'aria-label': `Page ${number}` })}
        getControlProps={control => ({
          'aria-label': control === 'next' ? 'Next page' : 'Previous page',
        })}
      />
    </Group>
  );
}
