import { useContext, type Context } from 'react';

/** `providerName` is for the error that is thrown when no provider is above the caller. */
export function useRequiredContext<Value>(
  context: Context<Value | null>,
  providerName: string,
): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`The component is not inside ${providerName}`);
  }
  return value;
}
