// A tinted notice with an optional action.

import { Box, Group, Paper, Text } from '@mantine/core';
import { CircleAlert, CircleCheck, Info, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import type { Tone } from '../theme/theme';
import { ActionButton, type Action } from './ActionButton';

const ICONS = {
  accent: Info,
  neutral: Info,
  good: CircleCheck,
  warning: TriangleAlert,
  bad: CircleAlert,
};

interface BannerProps {
  tone: Tone;
  action?: Action;
  /** A custom element in place of `action`. */
  control?: ReactNode;
  children: ReactNode;
}

const ACTION_STYLE = { variant: 'subtle', size: 'xs', fz: 'sm', mr: -8 };

export function Banner({ tone, action, control, children }: BannerProps) {
  const Icon = ICONS[tone];
  return (
    <Paper
      role={tone === 'bad' ? 'alert' : 'status'}
      bg={`var(--mantine-color-${tone}-light)`}
      radius="md"
      px="md"
    >
      <Group gap="sm" wrap="nowrap">
        <Icon size={18} color={`var(--mantine-color-${tone}-text)`} />
        <Text component="div" size="sm" flex={1} miw={0} py="sm">
          {children}
        </Text>
        {action && (
          <ActionButton
            {...ACTION_STYLE}
            color={tone}
            flex="none"
            {...action}
          />
        )}
        {control && <Box flex="none">{control}</Box>}
      </Group>
    </Paper>
  );
}
