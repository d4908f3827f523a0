import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Runs when the app comes back to the front. */
export function useOnReturn(onReturn: () => unknown): void {
  const returned = useEffectEvent(onReturn);
  useEffect(() => {
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'active') returned();
    });
    return () => listener.remove();
  }, []);
}
