import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../controls/Icon';
import type { IconName } from '../controls/Icon';
import { Touchable } from '../controls/Touchable';
import { Txt } from '../controls/Txt';
import type { Tone } from '../controls/Txt';

interface Props {
  icon: IconName;
  title: string;
  value?: string;
  tone?: Tone;
  onPress: () => unknown;
}

export function SettingRow({ icon, title, value, tone, onPress }: Props): ReactNode {
  return (
    <Touchable
      label={value ? `${title}, ${value}` : title}
      onPress={onPress}
      className="flex-row items-center gap-3 py-2"
    >
      <View className="rounded-field bg-panel p-3">
        <Icon name={icon} tone={tone} />
      </View>
      <Txt look="value" tone={tone} className="flex-1">
        {title}
      </Txt>
      {value !== undefined && (
        <Txt tone="muted" className="max-w-[35%] text-right">
          {value}
        </Txt>
      )}
      <Icon name="chevron-right" tone="muted" />
    </Touchable>
  );
}
