// The frame of every dialog. It is open for as long as it is mounted.

import { Group, Modal, Stack, type ModalProps } from '@mantine/core';
import { useEffect, type ReactNode } from 'react';
import classes from './Dialog.module.css';
import { ErrorBanner } from './ErrorBanner';

export interface DialogProps {
  title: string;
  size?: ModalProps['size'];
  onClose: () => void;
  children: ReactNode;
}

export function Dialog({ title, size = 480, onClose, children }: DialogProps) {
  // Mantine returns the focus when a modal closes, but not when it unmounts.
  // When one dialog replaces another, this hands it the first one's opener.
  useEffect(() => {
    const opener = document.activeElement;
    return () => {
      if (opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    };
  }, []);

  return (
    <Modal.Root
      opened
      centered
      size={size}
      radius="xl"
      padding="lg"
      onClose={onClose}
      returnFocus={false}
      classNames={classes}
    >
      <Modal.Overlay backgroundOpacity={0.5} />
      <Modal.Content>
        <Modal.Header role="presentation">
          <Modal.Title>{title}</Modal.Title>
          <Modal.CloseButton aria-label="Close" size={44} iconSize={20} />
        </Modal.Header>
        <Modal.Body>
          <Stack>{children}</Stack>
        </Modal.Body>
      </Modal.Content>
    </Modal.Root>
  );
}

interface DialogActionsProps {
  /** Shown above the buttons. */
  error?: unknown;
  children: ReactNode;
}

export function DialogActions({ error, children }: DialogActionsProps) {
  return (
    <Stack gap="sm" className={classes.footer}>
      <ErrorBanner error={error} />
      <Group justify="flex-end" gap="xs">
        {children}
      </Group>
    </Stack>
  );
}
