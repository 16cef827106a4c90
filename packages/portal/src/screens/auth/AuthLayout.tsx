// The frame around signing in: the form on one side, a route on the other.

import { Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { BusFront } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';
import { Brand } from '../../components/Brand';
import classes from './AuthLayout.module.css';

const STOPS = [
  [40, 300],
  [130, 220],
  [340, 100],
  [440, 30],
];

interface AuthLayoutProps extends ComponentProps<'form'> {
  title: string;
  subtitle: ReactNode;
}

export function AuthLayout({
  title,
  subtitle,
  children,
  ...form
}: AuthLayoutProps) {
  useDocumentTitle(`${title} · Shiftline`);
  return (
    <main className={classes.layout}>
      <Stack className={classes.form} gap="lg">
        <Brand caption="Admin portal" />
        <div>
          <Title order={1} fz={30}>
            {title}
          </Title>
          <Text c="dimmed" mt={4}>
            {subtitle}
          </Text>
        </div>
        <form noValidate {...form}>
          <Stack>{children}</Stack>
        </form>
      </Stack>
      <div className={classes.feature}>
        <svg viewBox="0 0 480 330" aria-hidden>
          <path
            className={classes.behind}
            d="M40 300v-52q0-28 28-28h144q28 0 28-28v-32"
          />
          <path
            className={classes.ahead}
            d="M240 160v-32q0-28 28-28h144q28 0 28-28V30"
          />
          {STOPS.map(([x, y]) => (
            <circle key={x} className={classes.stop} cx={x} cy={y} r={8} />
          ))}
          <circle
            className={classes.bus}
            cx={240}
            cy={160}
            r={40}
            opacity={0.25}
          />
          <circle className={classes.bus} cx={240} cy={160} r={27} />
          <BusFront x={226} y={146} size={28} />
        </svg>
        <div>
          <Text fz={30} fw={700} lh={1.2}>
            Your seat to work and home.
          </Text>
          <Text mt="xs" opacity={0.8}>
            Plan the routes, fill the buses and see every shift arrive.
          </Text>
        </div>
      </div>
    </main>
  );
}
