// A context with a hook that throws outside its provider.

import { createContext, useContext } from 'react';

export function requiredContext<Value>(name: string) {
  const Context = createContext<Value | null>(null);

  function useValue(): Value {
    const value = useContext(Context);
    if (value === null) throw new Error(`There is no ${name} provider above`);
    return value;
  }

  return [Context, useValue] as const;
}
