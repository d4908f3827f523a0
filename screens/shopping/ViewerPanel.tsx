import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Figure } from '@/components/cards/Figure';
import { FieldNote } from '@/components/controls/Field';
import { NUMERIC, TextBox } from '@/components/controls/TextBox';
import { Txt } from '@/components/controls/Txt';
import { titlesOf } from '@/components/feedback/names';
import { useNumberText } from '@/components/feedback/numberText';
import { KEYBOARD_SCROLLS } from '@/components/layout/keyboardHabits';
import { editItem } from '@/domain/inventory/items';
import { optional } from '@/domain/reading';
import type { ShoppingLine } from '@/domain/shopping/list';
import { BoughtControls } from './BoughtControls';
import { useLiveField } from './useLiveField';

const AT_SIDE = 'w-[340px] max-w-[60%]';

/** About the room that the panel will take. */
export function BlankPanel({ isAtSide }: { isAtSide: boolean }): ReactNode {
  return <View className={`rounded-card bg-panel ${isAtSide ? AT_SIDE : 'h-[256px]'}`} />;
}

/** The facts scroll if they must, and the controls stay under the thumb. */
export function ViewerPanel({ line, isAtSide }: { line: ShoppingLine; isAtSide: boolean }): ReactNode {
  const numbers = useNumberText();
  const { item } = line;
  const price = useLiveField({
    stored: item.unitPrice,
    read: optional(numbers.readPrice),
    aim: 'save the price',
    intentFor: (unitPrice) => editItem(item.id, { unitPrice }),
  });

  return (
    <View className={`gap-2 rounded-card bg-panel px-gutter py-4 ${isAtSide ? AT_SIDE : 'max-h-[65%]'}`}>
      <ScrollView {...KEYBOARD_SCROLLS}>
        <Txt look={item.size === null ? 'display' : 'name'}>{item.name}</Txt>
        {item.size !== null && <Txt look="display">{item.size}</Txt>}
        {item.notes !== null && (
          <Txt look="note" tone="muted" className="pt-1">
            {item.notes}
          </Txt>
        )}
        <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-2 pt-3">
          <Figure label="Buy" value={numbers.amount(line.shortfall, item.unit)} />
          <Figure label="At home" value={numbers.amount(item.quantity, item.unit)} />
          <Figure label="For" value={titlesOf(line.demand.shares.map((share) => share.project))} />
        </View>
      </ScrollView>
      <View className="flex-row flex-wrap items-center justify-end gap-x-3">
        <Txt look="label" tone="muted" aria-hidden>
          Unit price
        </Txt>
        <View className="min-w-28 flex-1">
          <TextBox
            label="Unit price"
            placeholder="—"
            className="bg-raised px-3"
            {...NUMERIC}
            {...price.box}
          />
        </View>
        <Figure label="Cost" value={numbers.money(line.cost)} align="right" />
      </View>
      <FieldNote error={price.error} hint={price.hint} />
      <BoughtControls line={line} />
    </View>
  );
}
