import { useEffect, useRef } from 'react';
import type { ComponentProps, ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Txt } from '../controls/Txt';

/** Text that a screen reader speaks when it changes. A browser does that by itself, and a phone has to be told. */
export function LiveText({
  children,
  ...text
}: ComponentProps<typeof Txt> & { children: string }): ReactNode {
  const spoken = useRef(children);
  useEffect(() => {
    if (children !== spoken.current) AccessibilityInfo.announceForAccessibility(children);
    spoken.current = children;
  }, [children]);

  return (
    <Txt aria-live="polite" {...text}>
      {children}
    </Txt>
  );
}
