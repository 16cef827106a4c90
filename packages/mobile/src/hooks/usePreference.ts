// A saved preference as React state.

import { useCallback, useEffect, useState } from 'react';
import {
  readPreference,
  savePreference,
  type PreferenceName,
} from '../services/preferences';

/** Undefined until storage has answered, and null if it holds none. */
export function usePreference(name: PreferenceName) {
  const [value, setValue] = useState<string | null>();
  useEffect(() => void readPreference(name).then(setValue), [name]);
  const save = useCallback(
    (next: string) => {
      setValue(next);
      savePreference(name, next);
    },
    [name]
  );
  return [value, save] as const;
}
