import { useEffect } from 'react';

/** A browser's back key is Escape. It is heard on the way down, because text boxes stop it on the way up. */
export function useBackKey(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (!onBack) return;
    const listener = (event: KeyboardEvent): void => {
      if (event.key === 'Escape' && !event.isComposing) onBack();
    };
    document.addEventListener('keydown', listener, true);
    return () => document.removeEventListener('keydown', listener, true);
  }, [onBack]);
}
