import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Covered } from '@/components/layout/Covered';

/** A navigator's `screenLayout`: only the screen in front can be reached. */
export function whenInFront({ children }: { children: ReactNode }): ReactElement {
  return <InFront>{children}</InFront>;
}

function InFront({ children }: { children: ReactNode }): ReactNode {
  return <Covered covered={!useIsFocused()}>{children}</Covered>;
}
