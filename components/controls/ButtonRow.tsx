import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Buttons side by side, which move onto further lines when large text needs the room. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
