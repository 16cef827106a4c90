// A page's title, with its main actions on the right.

import { Anchor, Box, Group, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { ChevronLeft } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

interface PageHeaderProps {
  title: string;
  subtitle?: ReactNode;
  parent?: { to: string; label: string };
  children?: ReactNode;
}

export function PageHeader({
  title,
  subtitle,
  parent,
  children,
}: PageHeaderProps) {
  useDocumentTitle(`${title} · Shiftline`);
  return (
    <Group justify="space-between" align="flex-end" gap="sm">
      <Box flex="1 1 10rem" miw={0}>
        {parent && (
          <Anchor
            component={Link}
            to={parent.to}
            aria-label={`Back to ${parent.label}`}
            size="xs"
            fw={600}
            display="inline-flex"
            py={4}
            ml={-4}
            data-no-print
          >
            <ChevronLeft size={18} />
            {parent.label}
          </Anchor>
        )}
        <Title order={1}>{title}</Title>
        {subtitle && (
          <Text component="div" size="xs" c="dimmed">
            {subtitle}
          </Text>
        )}
      </Box>
      {children && (
        <Group gap="xs" data-no-print>
          {children}
        </Group>
      )}
    </Group>
  );
}
