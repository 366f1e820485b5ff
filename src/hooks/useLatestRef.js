import { useEffect, useRef } from 'react';

/** Returns a ref to the `value` of the latest render, for a subscription that must outlive its changes. */
export function useLatestRef(value) {
  const valueRef = useRef(value);

  useEffect(() => {
    valueRef.current = value;
  });

  return valueRef;
}
