// A dialog around a form. It asks before it drops what was typed.

import { Button, Stack, Text } from '@mantine/core';
import { useState, type SyntheticEvent } from 'react';
import { Dialog, DialogActions, type DialogProps } from './Dialog';
import { FailureBanner } from './FailureBanner';

interface FormDialogProps extends DialogProps {
  form: {
    submit: (event: SyntheticEvent) => unknown;
    isDirty: () => boolean;
    saving: boolean;
    refusal: unknown;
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
  const [leaving, setLeaving] = useState(false);
  const askToClose = () => (form.isDirty() ? setLeaving(!leaving) : onClose());

  return (
    <Dialog {...dialog} onClose={askToClose}>
      <form noValidate onSubmit={form.submit}>
        <Stack>
          {children}
          <FailureBanner error={form.refusal} />
          {leaving ? (
            <DialogActions key="leaving">
              <Text role="alert" size="sm" fw={600} flex={1}>
                Discard your changes?
              </Text>
              <Button
                variant="default"
                autoFocus
                onClick={() => setLeaving(false)}
              >
                Keep editing
              </Button>
              <Button color="bad" onClick={onClose}>
                Discard
              </Button>
            </DialogActions>
          ) : (
            <DialogActions>
              <Button variant="default" onClick={onClose}>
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
