import { useRef } from 'react';

/** Ignores presses while the last one is still at work, so that a double tap acts once. */
export function useOneAtATime(action: () => unknown): () => Promise<void> {
  const isBusy = useRef(false);
  return async () => {
    if (isBusy.current) return;
    isBusy.current = true;
    try {
      await action();
    } finally {
      isBusy.current = false;
    }
  };
}
