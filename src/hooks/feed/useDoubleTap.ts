import { useEffect, useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 280;

/** Returns a press handler that runs `onSingleTap` only if no second press follows. */
export function useDoubleTap(onSingleTap: () => void, onDoubleTap: () => void): () => void {
  const timerRef = useRef<ReturnType<typeof setTimeout> | undefined>(undefined);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  return () => {
    if (timerRef.current === undefined) {
      timerRef.current = setTimeout(() => {
        timerRef.current = undefined;
        onSingleTap();
      }, DOUBLE_TAP_INTERVAL_MS);
    } else {
      clearTimeout(timerRef.current);
      timerRef.current = undefined;
      onDoubleTap();
    }
  };
}
