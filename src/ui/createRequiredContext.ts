import { createContext, useContext } from 'react';

/** Creates a context without a default value, and a hook that throws outside its provider. */
export function createRequiredContext<Value>(name: string) {
  const Context = createContext<Value | null>(null);

  function useRequiredValue(): Value {
    const value = useContext(Context);
    if (value === null) throw new Error(`${name} has no provider above this component`);
    return value;
  }

  return [Context, useRequiredValue] as const;
}
