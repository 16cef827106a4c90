// Shows an error's message, or nothing if there is no error.

import { errorMessage } from '../helpers/format';
import { Banner } from './Banner';

/** A loading button loses the focus, and keyboard users would lose their place. */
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
