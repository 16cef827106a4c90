// A mobile number that can be rung with a click.

import { Anchor } from '@mantine/core';
import { formatMobile } from '@shiftline/shared/rules/mobiles';

export function MobileLink({ mobile }: { mobile: string }) {
  return (
    <Anchor
      href={`tel:${mobile}`}
      // A printed passenger list goes to the driver, who sees no mobiles.
      data-no-print
      inherit
      fw={600}
      style={{ whiteSpace: 'nowrap' }}
    >
      {formatMobile(mobile)}
    </Anchor>
  );
}
