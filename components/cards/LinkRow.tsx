import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../controls/Icon';
import { Touchable } from '../controls/Touchable';
import { Txt } from '../controls/Txt';

interface Props {
  title: string;
  value: string;
  pill?: ReactNode;
  onPress: () => unknown;
}

/** A line that leads to another record, with a quantity on the right. */
export function LinkRow({ title, value, pill, onPress }: Props): ReactNode {
  return (
    <Touchable
      label={`${title}, ${value}`}
      onPress={onPress}
      className="flex-row items-center gap-2 border-b border-hairline py-2"
    >
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
        <Txt look="strong" className="max-w-full">
          {title}
        </Txt>
        {pill}
      </View>
      <Txt className="max-w-[45%] text-right">{value}</Txt>
      <Icon name="chevron-right" size={16} tone="muted" />
    </Touchable>
  );
}
