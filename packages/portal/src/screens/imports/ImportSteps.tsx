// An import's step indicator: upload, preview, confirm.

import { Group, VisuallyHidden } from '@mantine/core';
import { Check, ChevronRight } from 'lucide-react';
import { StatusPill } from '../../components/StatusPill';

const STEPS = ['Upload', 'Preview', 'Confirm'];

export function ImportSteps({ done }: { done: number }) {
  return (
    <Group component="ol" aria-label="Steps" gap={6} m={0} p={0} pb={6}>
      {STEPS.map((name, index) => (
        <Group
          key={name}
          component="li"
          gap={6}
          aria-current={index === done ? 'step' : undefined}
        >
          {index > 0 && <ChevronRight size={16} color="var(--colour-muted)" />}
          {index < done ? (
            <StatusPill tone="good">
              <Group component="span" gap={4}>
                <Check size={14} />
                {name}
                <VisuallyHidden>, done</VisuallyHidden>
              </Group>
            </StatusPill>
          ) : (
            <StatusPill tone={index === done ? 'accent' : 'neutral'}>
              {index + 1} {name}
            </StatusPill>
          )}
        </Group>
      ))}
    </Group>
  );
}
