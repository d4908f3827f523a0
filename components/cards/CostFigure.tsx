import type { ReactNode } from 'react';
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
  return (
    <Figure
      label={unitPrice === null ? 'price missing' : `${money(unitPrice)} / ${unit}`}
      value={money(cost)}
      align="right"
    />
  );
}
