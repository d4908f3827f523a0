import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { DecimalText } from '@/domain/records';
import { useNumberText } from '../feedback/numberText';
import { Figure } from './Figure';

interface Props {
  unitPrice: DecimalText | null;
  unit: string;
  cost: DecimalText | null;
}

/** A material's cost under the price that it comes from. */
export function CostFigure({ unitPrice, unit, cost }: Props): ReactNode {
  const { money } = useNumberText();
  const price = unitPrice === null ? 'price missing' : `${money(unitPrice)} / ${unit}`;
  return (
    <View className="min-w-28 max-w-full">
      <Figure label={price} value={money(cost)} align="right" />
    </View>
  );
}
