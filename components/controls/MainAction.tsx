import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsShort } from '../layout/SplitView';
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
  /** Its icon alone would not say what it does. */
  needsLabel?: boolean;
}

/** The one black capsule that floats over the foot of a list. */
export function MainAction({ label, icon, onPress, disabled, needsLabel }: Props): ReactNode {
  const press = useOneAtATime(onPress);
  // On a phone on its side, the whole capsule would hide half of the list.
  const isRound = useIsShort() && !needsLabel;
  return (
    <View className={`absolute bottom-3 rounded-full bg-page ${isRound ? 'right-gutter' : 'inset-x-gutter'}`}>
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
            {!isRound && (
              <Txt look="name" tone="on-action" className="shrink text-center" maxFontSizeMultiplier={1.5}>
                {label}
              </Txt>
            )}
          </Touchable>
        )}
      </PressSpring>
    </View>
  );
}
