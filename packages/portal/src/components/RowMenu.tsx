// The less common actions on one row.

import { ActionIcon, Menu } from '@mantine/core';
import {
  ArchiveRestore,
  Ellipsis,
  Pencil,
  Trash2,
  type LucideIcon,
} from 'lucide-react';
import { useRef } from 'react';

interface RowAction {
  label: string;
  icon: LucideIcon;
  onClick: () => void;
  danger?: boolean;
}

export const EDIT = { label: 'Edit', icon: Pencil };
export const REMOVE = { label: 'Remove', icon: Trash2, danger: true };
export const RESTORE = { label: 'Restore', icon: ArchiveRestore };

interface RowMenuProps {
  label: string;
  /** `false` stands for an action that doesn't apply to this row. */
  items: (RowAction | false)[];
}

export function RowMenu({ label, items }: RowMenuProps) {
  const button = useRef<HTMLButtonElement>(null);
  return (
    <Menu returnFocus={false} onClose={() => button.current?.focus()}>
      <Menu.Target>
        <ActionIcon ref={button} aria-label={label} data-no-print>
          <Ellipsis size={18} />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown miw={200}>
        {items
          .filter(item => item !== false)
          .map(({ label: name, icon: Icon, onClick, danger }) => (
            <Menu.Item
              key={name}
              c={danger ? 'bad' : undefined}
              leftSection={<Icon size={16} />}
              onClick={onClick}
            >
              {name}
            </Menu.Item>
          ))}
      </Menu.Dropdown>
    </Menu>
  );
}
