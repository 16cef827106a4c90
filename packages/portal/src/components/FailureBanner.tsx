// Why a change didn't go through. Shows nothing without a failure.

import { describeFailure } from '../helpers/words';
import { Banner } from './Banner';

/** A button drops the focus while it is busy, which would strand the keyboard. */
function takeDroppedFocus(banner: HTMLElement | null) {
  if (document.activeElement === document.body) banner?.focus();
}

export function FailureBanner({ error }: { error: unknown }) {
  if (!error) return null;
  return (
    <div ref={takeDroppedFocus} tabIndex={-1} className="mantine-focus-never">
      <Banner tone="bad">{describeFailure(error)}</Banner>
    </div>
  );
}
