// One line of a preview's questions and findings, and the buttons that answer it.

import { Group, Loader, Text, UnstyledButton } from '@mantine/core';
import type { ImportCheck } from '@shiftline/shared/contracts/admin/importQuestions';
import {
  importsApi,
  type ImportJob,
} from '@shiftline/shared/contracts/admin/imports';
import { CircleCheck, CircleHelp, Info, TriangleAlert } from 'lucide-react';
import { useId, type ReactNode } from 'react';
import { toastError } from '../../helpers/toast';
import { useImportBusy, useImportMutation } from '../../hooks/queries/imports';
import classes from './Import.module.css';

const ICONS = {
  open: <CircleHelp size={18} color="var(--colour-warning)" />,
  answered: <CircleCheck size={18} color="var(--colour-good)" />,
  problem: <TriangleAlert size={18} color="var(--colour-warning)" />,
  note: <Info size={18} color="var(--colour-muted)" />,
};

interface QuestionProps {
  kind: keyof typeof ICONS;
  control?: ReactNode;
  children: ReactNode;
}

export function Question({ kind, control, children }: QuestionProps) {
  const id = useId();
  return (
    <div role="group" aria-labelledby={id} className={classes.question}>
      {ICONS[kind]}
      <Text id={id} size="sm" flex="1 1 16rem" miw={0}>
        {children}
      </Text>
      {control && (
        <Group gap="xs" ml="auto">
          {control}
        </Group>
      )}
    </div>
  );
}

export interface Answer {
  label: string;
  check: ImportCheck;
  isGiven?: boolean;
}

/** Buttons, not radios: an arrow key mustn't send an answer. */
export function Answers({
  job,
  answers,
}: {
  job: ImportJob;
  answers: Answer[];
}) {
  const recheck = useImportMutation(importsApi.recheck, job.id);
  const busy = useImportBusy(job.id);
  return (
    <>
      {recheck.isPending && <Loader size="xs" />}
      <div className={classes.answers}>
        {answers.map(({ label, check, isGiven }) => (
          <UnstyledButton
            key={label}
            aria-pressed={isGiven}
            disabled={busy}
            onClick={() => recheck.mutate(check, { onError: toastError })}
          >
            {label}
          </UnstyledButton>
        ))}
      </div>
    </>
  );
}
