// A page's main action, where that adds something.

import { Button } from '@mantine/core';
import { Plus } from 'lucide-react';

interface AddButtonProps {
  variant?: 'filled' | 'light';
  onClick: () => void;
  children: string;
}

export function AddButton(props: AddButtonProps) {
  return <Button leftSection={<Plus size={16} />} {...props} />;
}
