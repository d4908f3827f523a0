import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ZERO } from '@/domain/numbers/decimal';
import type { DecimalText, Item } from '@/domain/records';
import { Txt } from '../controls/Txt';
import { CATEGORY_NAMES, nameAndSize } from '../feedback/names';
import { useNumberText } from '../feedback/numberText';
import { Beside } from '../layout/Beside';
import { Thumbnail } from '../photos/Thumbnail';
import { Card } from './Card';
import { ItemName } from './ItemName';
import { CategoryPill, Pill } from './Pill';

interface Props {
  item: Item;
  shortfall: DecimalText;
  selected: boolean;
  onPress: () => unknown;
}

export function StockCard({ item, shortfall, selected, onPress }: Props): ReactNode {
  const numbers = useNumberText();
  const short = shortfall === ZERO ? null : `${numbers.quantity(shortfall)} short`;
  const facts = [
    nameAndSize(item),
    numbers.amount(item.quantity, item.unit),
    CATEGORY_NAMES[item.category],
    short,
  ];
  const quantity = (
    <Txt look="figure" className="text-right">
      {numbers.quantity(item.quantity)}{' '}
      <Txt look="note" tone="muted">
        {item.unit}
      </Txt>
    </Txt>
  );
  return (
    <Card label={facts.filter(Boolean).join(', ')} selected={selected} onPress={onPress}>
      <View className="flex-row items-center gap-3">
        <Thumbnail path={item.photoPath} placeholder={item.category} />
        <View className="flex-1">
          <Beside figure={quantity}>
            <ItemName item={item} />
          </Beside>
          <View className="mt-1 flex-row flex-wrap gap-1">
            <CategoryPill category={item.category} />
            {short !== null && <Pill hue="red" text={short} />}
          </View>
        </View>
      </View>
    </Card>
  );
}
