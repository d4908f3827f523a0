import { useState } from 'react';
import { Animated, Platform } from 'react-native';

interface PressSpring {
  style: { transform: { scale: Animated.Value }[] };
  handlers: { onPressIn: () => void; onPressOut: () => void };
}

/** Shrinks an `Animated.View` while a control inside it is held. */
export function usePressSpring(pressedScale: number): PressSpring {
  const [spring] = useState(() => {
    const scale = new Animated.Value(1);
    const springTo = (toValue: number) => () =>
      Animated.spring(scale, { toValue, speed: 40, useNativeDriver: Platform.OS !== 'web' }).start();
    return {
      style: { transform: [{ scale }] },
      handlers: { onPressIn: springTo(pressedScale), onPressOut: springTo(1) },
    };
  });
  return spring;
}
