import { useContext, type Context } from 'react';

export function useProvided<Value>(
  context: Context<Value | null>,
  ifMissing: string,
): Value {
  const value = useContext(context);
  if (value === null) throw new Error(ifMissing);
  return value;
}
