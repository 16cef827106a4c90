// A dialog around a form. It asks before it drops what was typed.

import { Button, Stack, Text } from '@mantine/core';
import { useRef, useState, type SyntheticEvent } from 'react';
import { Dialog, DialogActions, type DialogProps } from './Dialog';

interface FormDialogProps extends DialogProps {
  form: {
    submit: (event: SyntheticEvent) => unknown;
    isDirty: () => boolean;
    saving: boolean;
    submitError: unknown;
  };
  submitLabel: string;
  danger?: boolean;
}

export function FormDialog({
  form,
  submitLabel,
  danger,
  onClose,
  children,
  ...dialog
}: FormDialogProps) {
  const [confirmingDiscard, setConfirmingDiscard] = useState(false);
  const lastField = useRef<HTMLElement>(null);

  function keepEditing() {
    setConfirmingDiscard(false);
    lastField.current?.focus();
  }

  function requestClose() {
    if (!form.isDirty()) onClose();
    else if (confirmingDiscard) keepEditing();
    else setConfirmingDiscard(true);
  }

  return (
    <Dialog {...dialog} onClose={requestClose}>
      <form noValidate onSubmit={form.submit}>
        <Stack>
          <Stack onFocus={({ target }) => (lastField.current = target)}>
            {children}
          </Stack>
          {confirmingDiscard ? (
            <DialogActions key="leaving">
              <Text role="alert" size="sm" fw={600} flex={1}>
                Discard your changes?
              </Text>
              <Button variant="default" autoFocus onClick={keepEditing}>
                Keep editing
              </Button>
              <Button color="bad" onClick={onClose}>
                Discard
              </Button>
            </DialogActions>
          ) : (
            <DialogActions error={form.submitError}>
              <Button variant="default" onClick={requestClose}>
                Cancel
              </Button>
              <Button
                type="submit"
                color={danger ? 'bad' : undefined}
                loading={form.saving}
              >
                {submitLabel}
              </Button>
            </DialogActions>
          )}
        </Stack>
      </form>
    </Dialog>
  );
}
