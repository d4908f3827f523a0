import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { PressSpring } from './PressSpring';
import { Touchable } from './Touchable';
import { Txt } from './Txt';
import { useOneAtATime } from './useOneAtATime';

interface Props {
  label: string;
  icon: IconName;
  onPress: () => unknown;
  disabled?: boolean;
}

/** The one black capsule that floats over the foot of a list. */
export function MainAction({ label, icon, onPress, disabled }: Props): ReactNode {
  const press = useOneAtATime(onPress);
  return (
    <View className="absolute inset-x-gutter bottom-3 rounded-full bg-page">
      <PressSpring to={0.95}>
        {(trigger) => (
          <Touchable
            label={label}
            disabled={disabled}
            onPress={press}
            className="flex-row items-center justify-center gap-2 rounded-full bg-action px-4 py-4 shadow-floating"
            {...trigger}
          >
            <Icon name={icon} tone="on-action" />
            <Txt look="name" tone="on-action" className="shrink text-center" maxFontSizeMultiplier={1.5}>
              {label}
            </Txt>
          </Touchable>
        )}
      </PressSpring>
    </View>
  );
}
