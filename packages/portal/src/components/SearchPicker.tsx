// A select whose options come from a search on the server.

import {
  Combobox,
  Text,
  TextInput,
  useCombobox,
  type TextInputProps,
} from '@mantine/core';
import type { Page } from '@shiftline/shared/contracts/paging';
import { formatNumber } from '@shiftline/shared/rules/counts';
import { useEffect, useId, useState } from 'react';
import { errorMessage } from '../helpers/format';

export interface PickerProps<Item> extends Omit<
  TextInputProps,
  'value' | 'onChange'
> {
  value?: string | null;
  onChange: (id: string | null, item?: Item) => void;
  clearable?: boolean;
}

interface SearchPickerProps<Item> extends PickerProps<Item> {
  /** Null while the field shows the chosen record. */
  typed: string | null;
  onType: (text: string | null) => void;
  /** Undefined until the server has answered what was typed. */
  matches: Page<Item> | undefined;
  searchError: unknown;
  /** The record behind `value`, which may not be among the matches. */
  chosen: Item | undefined;
  chosenFailed: boolean;
  nothingFoundMessage: string;
  getName: (item: Item) => string;
  getDetail?: (item: Item) => string;
}

export function SearchPicker<Item extends { id: string }>({
  typed,
  onType,
  matches,
  searchError,
  chosen,
  chosenFailed,
  nothingFoundMessage,
  getName,
  getDetail,
  value,
  onChange,
  clearable,
  ...input
}: SearchPickerProps<Item>) {
  const combobox = useCombobox({
    onDropdownClose() {
      combobox.resetSelectedOption();
      onType(null);
    },
  });
  const listId = useId();
  const [picked, setPicked] = useState<Item>();
  const shown = [chosen, picked].find(item => item && item.id === value);
  const name = shown ? getName(shown) : '';
  const { items = [], total = 0 } = matches ?? {};
  const statusText = searchError ? errorMessage(searchError) : 'Searching…';
  const namePlaceholder = chosenFailed ? 'Name not loaded' : 'Loading…';
  const canClear = clearable && value && !input.disabled;

  const { selectFirstOption, targetRef } = combobox;
  useEffect(() => {
    if (typed && matches) selectFirstOption();
  }, [typed, matches, selectFirstOption]);

  // Selects a name that loads after the focus, so that typing replaces it.
  useEffect(() => {
    const field = targetRef.current;
    if (
      typed === null &&
      field instanceof HTMLInputElement &&
      field.matches(':focus')
    )
      field.select();
  }, [name, typed, targetRef]);

  function pick(id: string) {
    const item = items.find(match => match.id === id);
    setPicked(item);
    if (id !== value) onChange(id, item);
    combobox.closeDropdown();
  }

  function handleBlur() {
    if (canClear && typed === '') onChange(null);
    combobox.closeDropdown();
  }

  return (
    <Combobox
      store={combobox}
      shadow="md"
      offset={4}
      keepMounted={false}
      onOptionSubmit={pick}
    >
      {/* Mantine would set these two only once the list has been mounted. */}
      <Combobox.Target
        withExpandedAttribute
        aria-expanded={combobox.dropdownOpened}
        aria-controls={combobox.dropdownOpened ? listId : undefined}
      >
        <TextInput
          maxLength={100}
          rightSection={
            canClear ? (
              <Combobox.ClearButton onClear={() => onChange(null)} />
            ) : (
              <Combobox.Chevron />
            )
          }
          rightSectionPointerEvents={canClear ? 'all' : 'none'}
          {...input}
          placeholder={value && !shown ? namePlaceholder : input.placeholder}
          value={typed ?? name}
          onChange={event => {
            onType(event.currentTarget.value);
            combobox.openDropdown();
          }}
          onClick={() => combobox.openDropdown()}
          onFocus={event => event.currentTarget.select()}
          onBlur={handleBlur}
          // Enter in the middle of a search must not submit the form.
          onKeyDown={event =>
            event.key === 'Enter' && typed !== null && event.preventDefault()
          }
        />
      </Combobox.Target>
      <Combobox.Dropdown>
        {items.length === 0 && (
          <Combobox.Empty role="status">
            {matches ? nothingFoundMessage : statusText}
          </Combobox.Empty>
        )}
        <Combobox.Options id={listId} aria-label="Matches">
          {items.map(item => (
            <Combobox.Option
              key={item.id}
              value={item.id}
              active={item.id === value}
            >
              <Text size="sm" fw={item.id === value ? 600 : 400}>
                {getName(item)}
              </Text>
              {getDetail && <Text size="xs">{getDetail(item)}</Text>}
            </Combobox.Option>
          ))}
        </Combobox.Options>
        {total > items.length && (
          <Combobox.Footer c="dimmed" fz="xs">
            Type to search {formatNumber(total - items.length)} more
          </Combobox.Footer>
        )}
      </Combobox.Dropdown>
    </Combobox>
  );
}
