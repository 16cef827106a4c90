// The logo and product name, with a caption.

import { Box, Group, Text } from '@mantine/core';
import logo from '../assets/logo.svg';

export function Brand({ caption }: { caption: string }) {
  return (
    <Group gap={10} wrap="nowrap">
      <img src={logo} alt="" width={34} height={34} />
      <Box miw={0}>
        <Text size="sm" fw={600} lh={1.25}>
          Shiftline
        </Text>
        <Text size="xs" c="dimmed" lh={1.25} lineClamp={2}>
          {caption}
        </Text>
      </Box>
    </Group>
  );
}
