// A button that follows a link or calls a function.

import { Button, type ButtonProps } from '@mantine/core';
import { Link } from 'react-router';

export type Action = ButtonProps & { label: string } & (
    { to: string } | { onClick: () => void }
  );

export function ActionButton({ label, ...props }: Action) {
  return 'to' in props ? (
    <Button component={Link} {...props}>
      {label}
    </Button>
  ) : (
    <Button {...props}>{label}</Button>
  );
}
