import { useCallback, useRef, useState } from 'react';

/**
 * Like `useState`, with a stable getter that returns the last value set. An event handler that uses
 * it is correct also when two events arrive before a render.
 */
export function useLatestState<T>(
  createInitialValue: () => T,
): [value: T, getValue: () => T, setValue: (value: T) => void] {
  const [value, setRenderedValue] = useState(createInitialValue);
  const latestValue = useRef(value);
  const getValue = useCallback(() => latestValue.current, []);
  const setValue = useCallback((nextValue: T) => {
    latestValue.current = nextValue;
    setRenderedValue(nextValue);
  }, []);
  return [value, getValue, setValue];
}
