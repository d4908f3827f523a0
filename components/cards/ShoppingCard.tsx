import type { ReactNode } from 'react';
import type { ShoppingLine } from '@/domain/shopping/list';
import { TickMark } from '../controls/TickMark';
import { Touchable } from '../controls/Touchable';
import type { TouchableProps } from '../controls/Touchable';
import { Txt } from '../controls/Txt';
import { nameAndSize, titlesOf } from '../feedback/names';
import { useNumberText } from '../feedback/numberText';
import { Thumbnail } from '../photos/Thumbnail';
import { Card } from './Card';
import { ItemName } from './ItemName';

// As wide as "Bought" is wider than "Buy", so that a tick does not wrap the line and move the list.
const ROOM_FOR_BOUGHT = '\u00a0'.repeat(7);

interface Props {
  line: ShoppingLine;
  selected: boolean;
  onViewPhoto: () => unknown;
  onPress: () => unknown;
  tickPress: Omit<TouchableProps, 'label'>;
}

export function ShoppingCard({ line, selected, onViewPhoto, onPress, tickPress }: Props): ReactNode {
  const numbers = useNumberText();
  const { item, quantity, shortfall } = line;
  const ticked = line.tick !== undefined;
  const name = nameAndSize(item);
  const amount = numbers.amount(quantity, item.unit);
  const cost = numbers.money(line.cost);
  const projects = titlesOf(line.demand.shares.map((share) => share.project));
  const why = quantity === shortfall ? projects : `${numbers.quantity(shortfall)} short · ${projects}`;
  return (
    <Card
      label={`${name} — ${ticked ? 'bought' : 'buy'} ${amount}, ${cost}, ${why}`}
      ground={ticked ? 'filled' : 'outlined'}
      selected={selected}
      onPress={onPress}
      before={
        <Touchable
          label={`View photo of ${name}`}
          onPress={onViewPhoto}
          className="justify-center rounded-card p-3"
        >
          <Thumbnail path={item.photoPath} placeholder={item.category} />
        </Touchable>
      }
      after={
        <Touchable
          role="checkbox"
          label={`Bought ${name}`}
          aria-checked={ticked}
          {...tickPress}
          className="w-14 items-center justify-center rounded-card"
        >
          <TickMark ticked={ticked} />
        </Touchable>
      }
    >
      <ItemName item={item} />
      <Txt tone="muted" className="mt-0.5">
        <Txt look="strong">{`${ticked ? 'Bought' : 'Buy'} ${amount}`}</Txt> · {cost}
        {ticked ? '' : ROOM_FOR_BOUGHT}
      </Txt>
      <Txt look="label" tone="muted" numberOfLines={2}>
        {why}
      </Txt>
    </Card>
  );
}
