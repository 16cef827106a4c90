// Holds the dialog that a page has open. The page renders `element`.

import {
  createElement,
  useState,
  type ComponentType,
  type ReactNode,
} from 'react';

export function useDialog() {
  const [element, setElement] = useState<ReactNode>(null);

  /** The dialog keeps these props until it closes. */
  function open<Props extends { onClose: () => void }>(
    Dialog: ComponentType<Props>,
    props: Omit<NoInfer<Props>, 'onClose'>
  ) {
    // A slow save must not close a dialog that was opened after its own.
    const onClose = () => setElement(shown => (shown === own ? null : shown));
    const own: ReactNode = createElement(Dialog, {
      ...props,
      onClose,
    } as Props);
    setElement(own);
  }

  return { element, open, close: () => setElement(null) };
}
