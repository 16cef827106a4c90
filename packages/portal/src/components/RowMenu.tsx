// The less common actions on one row.

import { ActionIcon, Menu } from '@mantine/core';
import { Ellipsis, type LucideIcon } from 'lucide-react';
import { useRef } from 'react';

interface RowAction {
  label: string;
  icon: LucideIcon;
  onClick: () => void;
  danger?: boolean;
}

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
