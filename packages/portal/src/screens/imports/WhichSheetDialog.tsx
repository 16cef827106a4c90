// Asks which sheet of a workbook to import, when several hold rows.

import { Button, Stack, Text } from '@mantine/core';
import { Sheet } from 'lucide-react';
import { Dialog } from '../../components/Dialog';

interface WhichSheetDialogProps {
  fileName: string;
  sheets: string[];
  onChoose: (sheet: string) => void;
  onClose: () => void;
}

export function WhichSheetDialog({
  fileName,
  sheets,
  onChoose,
  onClose,
}: WhichSheetDialogProps) {
  return (
    <Dialog title="Which sheet?" size={560} onClose={onClose}>
      <Text size="sm">
        {fileName} has {sheets.length} sheets with rows to import. They are
        imported one at a time.
      </Text>
      <Stack gap="xs">
        {sheets.map(sheet => (
          <Button
            key={sheet}
            data-autofocus
            variant="default"
            justify="flex-start"
            leftSection={<Sheet size={16} />}
            onClick={() => onChoose(sheet)}
          >
            {sheet}
          </Button>
        ))}
      </Stack>
    </Dialog>
  );
}
