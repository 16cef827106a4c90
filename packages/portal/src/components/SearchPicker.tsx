// A select for one record out of more than a page can hold: the server searches.

import { Select, Text, type SelectProps } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import type { Page } from '@shiftline/shared/contracts/paging';
import { describeFailure, formatNumber } from '../helpers/words';
import type { Loadable } from './QueryView';
import { SEARCH_PAUSE_MS } from './SearchField';

export interface PickerProps<Item> extends Omit<
  SelectProps,
  'data' | 'value' | 'onChange'
> {
  value?: string | null;
  onChange: (id: string | null, item?: Item) => void;
}

interface SearchPickerProps<Item> extends PickerProps<Item> {
  matches: Loadable<Page<Item>>;
  /** The record behind `value`, which may not be among the matches. */
  chosen: Item | undefined;
  onSearch: (text: string) => void;
  nameOf: (item: Item) => string;
  detailOf?: (item: Item) => string;
}

export function SearchPicker<Item extends { id: string }>({
  matches,
  chosen,
  onSearch,
  nameOf,
  detailOf,
  value,
  onChange,
  nothingFoundMessage,
  ...select
}: SearchPickerProps<Item>) {
  const search = useDebouncedCallback(onSearch, SEARCH_PAUSE_MS);
  const { items = [], total = 0 } = matches.data ?? {};
  const known = new Map(
    [...items, ...(chosen ? [chosen] : [])].map(item => [item.id, item])
  );
  const optionOf = (item: Item) => ({ value: item.id, label: nameOf(item) });
  const more = {
    value: 'more',
    label: `Type to search ${formatNumber(total - items.length)} more`,
    disabled: true,
  };
  const waiting = matches.error ? describeFailure(matches.error) : 'Searching…';

  return (
    <Select
      searchable
      selectFirstOptionOnChange
      maxLength={100}
      allowDeselect={select.clearable ?? false}
      {...select}
      value={value || null}
      onChange={id => onChange(id, id ? known.get(id) : undefined)}
      data={[...known.values()].map(optionOf)}
      filter={() => [
        ...items.map(optionOf),
        ...(total > items.length ? [more] : []),
      ]}
      // Unlike onSearchChange, this fires only for what the user types.
      onInput={event => search(event.currentTarget.value)}
      onFocus={event => event.currentTarget.select()}
      onDropdownClose={() => search('')}
      nothingFoundMessage={matches.data ? nothingFoundMessage : waiting}
      renderOption={({ option, checked }) => {
        const item = known.get(option.value);
        return (
          <div>
            <Text size="sm" fw={checked ? 600 : 400}>
              {option.label}
            </Text>
            {item && detailOf && (
              <Text size="xs" opacity={0.85}>
                {detailOf(item)}
              </Text>
            )}
          </div>
        );
      }}
    />
  );
}
