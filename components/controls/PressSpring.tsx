import { useState } from 'react';
import type { ReactNode } from 'react';
import { Animated } from 'react-native';

export interface PressSpringProps {
  to: 0.98 | 0.95;
  /** It is given the props for the control whose press counts. */
  children: (trigger: object) => ReactNode;
}

/** Shrinks its content while one control in it is held. */
export function PressSpring({ to, children }: PressSpringProps): ReactNode {
  const [scale] = useState(() => new Animated.Value(1));
  const springTo = (toValue: number) => () =>
    Animated.spring(scale, { toValue, speed: 40, useNativeDriver: true }).start();
  return (
    <Animated.View style={{ transform: [{ scale }] }}>
      {children({ onPressIn: springTo(to), onPressOut: springTo(1) })}
    </Animated.View>
  );
}
