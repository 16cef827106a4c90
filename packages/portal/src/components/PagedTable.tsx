// A list that the server searches, sorts and pages, with all of its states.

import { Box, Group } from '@mantine/core';
import type { Page, PageQuery } from '@shiftline/shared/contracts/paging';
import { SearchX } from 'lucide-react';
import type { ReactNode } from 'react';
import { DataTable, type TableProps } from './DataTable';
import { EmptyState } from './EmptyState';
import { Pager } from './Pager';
import { PagePanel } from './Panel';
import { QueryView, type Loadable } from './QueryView';
import { SearchField } from './SearchField';

interface PagedTableProps<Row, Sort extends string> extends TableProps<
  Row,
  NoInfer<Sort>
> {
  list: {
    query: PageQuery<Sort>;
    set: (change: Partial<PageQuery<NoInfer<Sort>>>) => void;
    result: Loadable<Page<Row>> & { isPlaceholderData?: boolean };
  };
  /** Without it there is no search field. */
  searchLabel?: string;
  filters?: ReactNode;
  /** The values of those filters, by their names in the query. */
  filteredBy?: Record<string, unknown>;
  actions?: ReactNode;
  /** Shown when the list is empty even without a search or a filter. */
  empty?: ReactNode;
}

export function PagedTable<Row extends object, Sort extends string>({
  list: { query, set, result },
  searchLabel,
  filters,
  filteredBy = {},
  actions,
  empty,
  ...table
}: PagedTableProps<Row, Sort>) {
  const isFiltered = Object.values(filteredBy).some(Boolean);
  const unfiltered = Object.fromEntries(
    Object.keys(filteredBy).map(name => [name, null])
  );
  const noMatch = (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={`Nothing matches ${isFiltered ? 'these filters' : `“${query.search}”`}`}
      action={{
        label: isFiltered ? 'Clear filters' : 'Clear search',
        onClick: () => set({ ...unfiltered, search: '' }),
      }}
    >
      {query.search && 'Check the spelling, or try fewer words.'}
    </EmptyState>
  );

  return (
    <PagePanel>
      {(searchLabel || filters || actions) && (
        <Group gap="xs" data-no-print>
          {searchLabel && (
            <SearchField
              label={searchLabel}
              value={query.search ?? ''}
              onChange={search => set({ search })}
            />
          )}
          {filters}
          {actions && (
            <Group gap="xs" ml="auto">
              {actions}
            </Group>
          )}
        </Group>
      )}
      <QueryView query={result}>
        {({ items, total }) => {
          if (total === 0) return query.search || isFiltered ? noMatch : empty;
          return (
            <>
              <Box flex={1} aria-busy={result.isPlaceholderData}>
                <DataTable
                  {...table}
                  rows={items}
                  sorting={{ ...query, onChange: set }}
                />
              </Box>
              <Pager
                {...query}
                total={total}
                onChange={page => set({ page })}
              />
            </>
          );
        }}
      </QueryView>
    </PagePanel>
  );
}
