import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';

/** The round face of a checkbox. */
export function TickMark({ ticked }: { ticked: boolean }): ReactNode {
  return (
    <View
      className={`size-8 items-center justify-center rounded-full border-2 ${ticked ? 'border-green bg-green' : 'border-muted bg-transparent'}`}
    >
      {ticked && <Icon name="check" size={18} tone="on-action" />}
    </View>
  );
}
