// Keeps track of whether any open form holds changes that aren't saved.

import { useEffect } from 'react';

const openForms = new Set<() => boolean>();

export const hasUnsavedChanges = () =>
  [...openForms].some(isDirty => isDirty());

export function useUnsavedChanges(isDirty: () => boolean) {
  useEffect(() => {
    openForms.add(isDirty);
    return () => void openForms.delete(isDirty);
  }, [isDirty]);
}
