import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';

/** Keeps the display on for as long as its screen is in front. */
export function KeepAwake(): ReactNode {
  return useIsFocused() ? <WakeLock /> : null;
}

function WakeLock(): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
