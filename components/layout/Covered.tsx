import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export interface CoveredProps {
  /** Something else is in front. */
  covered: boolean;
  /** It can still be seen, as behind a sheet. */
  showsThrough?: boolean;
  children: ReactNode;
}

/** Keeps what is not in front from fingers and screen readers. */
export function Covered({ covered, children }: CoveredProps): ReactNode {
  return (
    <View
      aria-hidden={covered}
      collapsable={false}
      style={[StyleSheet.absoluteFill, { pointerEvents: covered ? 'none' : 'auto' }]}
    >
      {children}
    </View>
  );
}
