import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Txt } from '../controls/Txt';

export function Section({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <View>
      <Txt role="heading" aria-level={2} look="chip" tone="muted" className="pb-1.5 pt-1">
        {title}
      </Txt>
      {children}
    </View>
  );
}
