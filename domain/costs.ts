import { sum, times } from './numbers/decimal';
import type { DecimalText } from './records';

export interface Total {
  readonly cost: DecimalText;
  /** How many lines the cost leaves out. */
  readonly unpriced: number;
}

export function costOf(quantity: DecimalText, unitPrice: DecimalText | null): DecimalText | null {
  return unitPrice === null ? null : times(quantity, unitPrice);
}

export function totalOf(lines: readonly { readonly cost: DecimalText | null }[]): Total {
  const costs = lines.map((line) => line.cost).filter((cost) => cost !== null);
  return { cost: sum(costs), unpriced: lines.length - costs.length };
}
