// Says how many riders still need a shift, and opens the dialog to pick it.

import { Button } from '@mantine/core';
import { importsApi } from '@shiftline/shared/contracts/admin/imports';
import { countOf } from '@shiftline/shared/rules/counts';
import { useState } from 'react';
import { Banner } from '../../components/Banner';
import { FailureBanner } from '../../components/FailureBanner';
import { useApiQuery } from '../../hooks/useApi';
import { PickShiftsDialog } from './PickShiftsDialog';

export function ShiftQuestion({ importId }: { importId: string }) {
  const [picking, setPicking] = useState(false);
  const { data, error } = useApiQuery(importsApi.choices, {
    params: { id: importId },
  });
  if (!data) return <FailureBanner error={error} />;
  const waiting = data.items.filter(({ openRows }) => openRows > 0).length;

  return (
    <>
      <Banner
        tone={waiting > 0 ? 'warning' : 'good'}
        action={
          <Button
            variant={waiting > 0 ? 'filled' : 'subtle'}
            my={6}
            onClick={() => setPicking(true)}
          >
            {waiting > 0 ? 'Pick shifts' : 'Change shifts'}
          </Button>
        }
      >
        {waiting > 0
          ? `The sheet doesn’t say which departure to book for ${countOf(waiting, 'rider')}. Pick a shift for their whole week.`
          : `A shift is picked for ${countOf(data.items.length, 'rider')}.`}
      </Banner>
      {picking && (
        <PickShiftsDialog
          importId={importId}
          riders={data.items}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
