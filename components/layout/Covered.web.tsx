import { useEffect, useRef } from 'react';
import type { ReactNode } from 'react';
import type { CoveredProps } from './Covered';

/** In a browser it is kept from the keyboard too, and the focus comes back to where it was. */
export function Covered({ covered, showsThrough, children }: CoveredProps): ReactNode {
  const lastFocused = useRef<HTMLElement>(null);

  useEffect(() => {
    if (covered) return;
    const focused = document.activeElement;
    const isFocusLost = focused === document.body || focused?.closest('[inert]');
    if (isFocusLost) lastFocused.current?.focus({ preventScroll: true });
  }, [covered]);

  return (
    <div
      inert={covered}
      aria-hidden={covered}
      onFocus={(event) => (lastFocused.current = event.target)}
      className={`absolute inset-0 flex flex-col ${covered && !showsThrough ? 'invisible' : ''}`}
    >
      {children}
    </div>
  );
}
