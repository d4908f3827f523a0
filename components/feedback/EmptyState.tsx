import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../controls/Icon';
import type { IconName } from '../controls/Icon';
import { Txt } from '../controls/Txt';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props): ReactNode {
  return (
    <View className="max-w-[420px] items-center gap-3 self-center px-2 py-10">
      <View className="size-20 items-center justify-center rounded-full bg-panel">
        <Icon name={icon} size={32} tone="muted" />
      </View>
      <Txt look="title" className="max-w-full text-center">
        {title}
      </Txt>
      {message !== undefined && (
        <Txt look="prose" tone="muted" className="max-w-full text-center">
          {message}
        </Txt>
      )}
      {children ? <View className="max-w-full gap-2 pt-1">{children}</View> : null}
    </View>
  );
}
