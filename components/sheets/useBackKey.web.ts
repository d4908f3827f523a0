import { useEffect } from 'react';

/** As with Android's back, only the last to ask is told. */
const listeners: (() => void)[] = [];

// On the way down, because text boxes stop the event on its way up.
document.addEventListener(
  'keydown',
  (event) => {
    if (event.key === 'Escape' && !event.isComposing) listeners.at(-1)?.();
  },
  true,
);

/** A browser's back key is Escape. */
export function useBackKey(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (!onBack) return;
    listeners.push(onBack);
    return () => void listeners.splice(listeners.lastIndexOf(onBack), 1);
  }, [onBack]);
}
