// A tinted line that points something out, with an optional way to act on it.

import { Box, Button, Group, Paper, Text } from '@mantine/core';
import { CircleAlert, CircleCheck, Info, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import type { Tone } from '../theme/theme';

const ICONS = {
  accent: Info,
  neutral: Info,
  good: CircleCheck,
  warning: TriangleAlert,
  bad: CircleAlert,
};

type BannerAction = { label: string } & (
  { to: string } | { onClick: () => void }
);

interface BannerProps {
  tone: Tone;
  action?: BannerAction;
  /** For a control that a remedy can't describe. */
  control?: ReactNode;
  children: ReactNode;
}

function ActionButton({
  label,
  tone,
  ...target
}: BannerAction & { tone: Tone }) {
  const button = {
    variant: 'subtle',
    color: tone,
    size: 'xs',
    fz: 'sm',
    mr: -8,
    flex: 'none',
    children: label,
  };
  return 'to' in target ? (
    <Button component={Link} {...target} {...button} />
  ) : (
    <Button {...target} {...button} />
  );
}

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
        {action && <ActionButton {...action} tone={tone} />}
        {control && <Box flex="none">{control}</Box>}
      </Group>
    </Paper>
  );
}
