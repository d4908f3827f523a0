import { useRef } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FieldNote } from '@/components/controls/Field';
import { Icon } from '@/components/controls/Icon';
import { Stepper } from '@/components/controls/Stepper';
import { NUMERIC, TextBox } from '@/components/controls/TextBox';
import { Touchable } from '@/components/controls/Touchable';
import { Txt } from '@/components/controls/Txt';
import { lightTap } from '@/components/feedback/haptics';
import { useNumberText } from '@/components/feedback/numberText';
import { ONE } from '@/domain/numbers/decimal';
import type { ShoppingLine } from '@/domain/shopping/list';
import { adjustBought, setTicked } from '@/domain/shopping/ticks';
import { useWrites } from '@/hooks/useWrites';
import { useLiveField } from './useLiveField';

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

  // In a browser, pressing blurs a typed quantity, which ticks the line before the finger lifts.
  // That press must not turn into an untick.
  const wasTicked = useRef<boolean>(undefined);
  const toggle = (): void => {
    const wanted = !(wasTicked.current ?? ticked);
    wasTicked.current = undefined;
    if (!quantity.settle()) return;
    lightTap();
    void write('save the tick', setTicked(itemId, wanted));
  };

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
          onPointerDown={() => (wasTicked.current = ticked)}
          onPress={toggle}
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
