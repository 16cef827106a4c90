// A few related settings beside what they are for.

import { Paper, SimpleGrid, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';

interface SettingsGroupProps {
  title: string;
  about: string;
  children: ReactNode;
}

export function SettingsGroup({ title, about, children }: SettingsGroupProps) {
  return (
    <Paper component="section" p="lg">
      <SimpleGrid cols={{ base: 1, sm: 2 }} spacing="xl" verticalSpacing="md">
        <div>
          <Title order={2}>{title}</Title>
          <Text size="sm" c="dimmed" mt={4} maw={340}>
            {about}
          </Text>
        </div>
        <Stack>{children}</Stack>
      </SimpleGrid>
    </Paper>
  );
}
