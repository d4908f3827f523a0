import type { ReactNode } from 'react';
import type { Total } from '@/domain/costs';
import { useNumberText } from '../feedback/numberText';
import { Figure } from './Figure';

interface Props {
  label: string;
  total: Total;
  align?: 'right';
}

/** A total that leaves out unpriced lines says how many. */
export function TotalFigure({ label, total, align }: Props): ReactNode {
  const cost = useNumberText().money(total.cost);
  return (
    <Figure
      label={total.unpriced > 0 ? `${label} · ${total.unpriced} without price` : label}
      value={cost}
      align={align}
    />
  );
}
