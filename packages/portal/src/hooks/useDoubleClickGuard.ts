// Drops the second click of a double click if the first one brought something
// else under the pointer, such as a dialog or the next row.

import { useEffect } from 'react';

const controlOf = ({ target }: MouseEvent) =>
  (target instanceof Element && target.closest('button, a')) || target;

export function useDoubleClickGuard() {
  useEffect(() => {
    let first: EventTarget | null = null;
    let isStray = false;
    function onDown(event: MouseEvent) {
      if (event.detail <= 1) first = controlOf(event);
      isStray = controlOf(event) !== first;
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
