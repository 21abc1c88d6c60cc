import { useEffect, useState } from 'react';

/** The value once it has stood for `ms`. Until the first one has, undefined. */
export function useDebounced<Value>(value: Value, ms: number): Value | undefined {
  const [settled, setSettled] = useState<Value>();
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), ms);
    return () => clearTimeout(timer);
  }, [value, ms]);
  return settled;
}
