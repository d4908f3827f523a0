import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from './Touchable';
import { Txt } from './Txt';

interface Props {
  label: string;
  on: boolean;
  onPress: () => unknown;
}

export function Toggle({ label, on, onPress }: Props): ReactNode {
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={on}
      onPress={onPress}
      className="shrink flex-row items-center gap-2 px-2"
    >
      <Txt look="label" tone="muted" className="shrink text-right" maxFontSizeMultiplier={1.5}>
        {label}
      </Txt>
      <View className={`w-12 rounded-full p-1 ${on ? 'items-end bg-action' : 'items-start bg-muted'}`}>
        <View className="size-5 rounded-full bg-page" />
      </View>
    </Touchable>
  );
}
