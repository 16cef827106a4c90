// A count such as 12/40, with a progress bar on wide screens.

import { Group, Progress } from '@mantine/core';

interface SeatMeterProps {
  count: number;
  outOf: number;
}

export function SeatMeter({ count, outOf }: SeatMeterProps) {
  return (
    <Group gap="xs" wrap="nowrap">
      <Progress
        aria-hidden
        visibleFrom="lg"
        value={outOf && (100 * count) / outOf}
        size={6}
        w={56}
        flex="none"
        bg="var(--colour-inset)"
      />
      {`${count}/${outOf}`}
    </Group>
  );
}
