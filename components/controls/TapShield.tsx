import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export const DOUBLE_TAP_MS = 300;

/** Covers its parent, so that the second of two taps cannot hit what the first has put under the finger. */
export function TapShield(): ReactNode {
  return <View collapsable={false} className="absolute inset-0" />;
}

/** The shield, for a moment after each change of `value`. */
export function TapShieldAfter({ value }: { value: unknown }): ReactNode {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    if (value === settled) return;
    const timer = setTimeout(() => setSettled(value), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [value, settled]);
  return value === settled ? null : <TapShield />;
}
