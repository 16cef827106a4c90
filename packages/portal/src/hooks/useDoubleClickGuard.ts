// Drops the second click of a double click on a button with a label, and on
// whatever the first one brought under the pointer, such as a dialog.

import { useEffect } from 'react';

const controlOf = ({ target }: MouseEvent) =>
  (target instanceof Element && target.closest('button, a')) || target;

/** Arrows that step through dates or pages are meant to be clicked quickly. */
const isLabelledButton = (control: EventTarget | null) =>
  control instanceof Element && control.matches('.mantine-Button-root');

export function useDoubleClickGuard() {
  useEffect(() => {
    let first: EventTarget | null = null;
    let isStray = false;
    function onDown(event: MouseEvent) {
      if (event.detail <= 1) first = controlOf(event);
      isStray = controlOf(event) !== first || isLabelledButton(first);
    }
    function onClick(event: MouseEvent) {
      if (!isStray || event.detail <= 1) return;
      event.preventDefault();
      event.stopPropagation();
    }
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    window.addEventListener('mousedown', onDown, options);
    window.addEventListener('click', onClick, options);
    return () => listening.abort();
  }, []);
}
