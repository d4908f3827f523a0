import type { ReactNode } from 'react';
import { View } from 'react-native';

interface Props {
  figure: ReactNode;
  children: ReactNode;
}

/** Content with a figure on its right. A figure too wide for that goes below, and is not broken up. */
export function Beside({ figure, children }: Props): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-3">
      <View className="min-w-[50%] flex-1">{children}</View>
      {figure}
    </View>
  );
}
