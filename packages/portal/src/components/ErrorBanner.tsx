// Why a change didn't go through. Shows nothing without a failure.

import { errorMessage } from '../helpers/format';
import { Banner } from './Banner';

/** A button drops the focus while it is busy, which would strand the keyboard. */
function focusIfFocusLost(banner: HTMLElement | null) {
  if (document.activeElement === document.body) banner?.focus();
}

export function ErrorBanner({ error }: { error: unknown }) {
  if (!error) return null;
  return (
    <div ref={focusIfFocusLost} tabIndex={-1} className="mantine-focus-never">
      <Banner tone="bad">{errorMessage(error)}</Banner>
    </div>
  );
}
