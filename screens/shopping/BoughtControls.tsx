import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FieldNote } from '@/components/controls/Field';
import { Icon } from '@/components/controls/Icon';
import { Stepper } from '@/components/controls/Stepper';
import { NUMERIC, TextBox } from '@/components/controls/TextBox';
import { Touchable } from '@/components/controls/Touchable';
import { Txt } from '@/components/controls/Txt';
import { useNumberText } from '@/components/feedback/numberText';
import { ONE } from '@/domain/numbers/decimal';
import type { ShoppingLine } from '@/domain/shopping/list';
import { adjustBought } from '@/domain/shopping/ticks';
import { useWrites } from '@/hooks/useWrites';
import { useLiveField } from './useLiveField';
import { useTickPress } from './useTickPress';

const AIM = 'save the bought quantity';

/** The bought quantity and the tick, for the viewer and the line's sheet alike. It sits on a panel. */
export function BoughtControls({ line }: { line: ShoppingLine }): ReactNode {
  const numbers = useNumberText();
  const { write } = useWrites();
  const itemId = line.item.id;
  const ticked = line.tick !== undefined;
  const quantity = useLiveField({
    stored: line.quantity,
    read: numbers.readPositiveQuantity,
    aim: AIM,
    intentFor: (bought) => adjustBought(itemId, 'set', bought),
  });

  const tickPress = useTickPress(line);

  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center gap-2">
        <View className="min-w-[176px] flex-[20]">
          <Stepper
            subject="bought quantity"
            onStep={(how) => quantity.settle() && write(AIM, adjustBought(itemId, how, ONE))}
          >
            <TextBox
              label="Bought quantity"
              className="w-full bg-raised text-center"
              {...NUMERIC}
              {...quantity.box}
            />
          </Stepper>
        </View>
        <Touchable
          role="checkbox"
          label="Bought"
          aria-checked={ticked}
          {...tickPress}
          className={`grow flex-row items-center justify-center gap-1.5 rounded-full border-2 border-action px-4 ${ticked ? 'bg-action' : 'bg-transparent'}`}
        >
          <Icon name={ticked ? 'check' : 'circle'} size={18} tone={ticked ? 'on-action' : 'ink'} />
          <Txt look="strong" tone={ticked ? 'on-action' : 'ink'}>
            Bought
          </Txt>
        </Touchable>
      </View>
      <FieldNote error={quantity.error} hint={quantity.hint} />
    </View>
  );
}
