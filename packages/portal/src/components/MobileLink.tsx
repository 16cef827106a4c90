// A mobile number that can be rung with a click.

import { Anchor } from '@mantine/core';
import { formatMobile } from '@shiftline/shared/rules/mobiles';

export function MobileLink({ mobile }: { mobile: string }) {
  return (
    <Anchor
      href={`tel:${mobile}`}
      inherit
      fw={600}
      style={{ whiteSpace: 'nowrap' }}
    >
      {formatMobile(mobile)}
    </Anchor>
  );
}
