import { excess, plus, sum, times } from './numbers/decimal';
import type { DecimalText } from './records';
import { turnover } from './turnover';

interface Costed {
  readonly cost: DecimalText | null;
}

export interface Total {
  readonly cost: DecimalText;
  /** How many lines the cost leaves out. */
  readonly unpriced: number;
}

export function costOf(quantity: DecimalText, unitPrice: DecimalText | null): DecimalText | null {
  return unitPrice === null ? null : times(quantity, unitPrice);
}

export function totalOf(lines: readonly Costed[]): Total {
  const costs = lines.map((line) => line.cost).filter((cost) => cost !== null);
  return { cost: sum(costs), unpriced: lines.length - costs.length };
}

/** A `totalOf` that remembers its last result and corrects it by the lines that changed, which is exact. */
export function keepTotal(): (lines: readonly Costed[]) => Total {
  let counted: readonly Costed[] = [];
  let total = totalOf(counted);
  return (lines) => {
    const { kept, gone, fresh } = turnover(counted, lines);
    const rest = gone.length < kept.length ? without(total, totalOf(gone)) : totalOf(kept);
    const added = totalOf(fresh);
    counted = lines;
    total = { cost: plus(rest.cost, added.cost), unpriced: rest.unpriced + added.unpriced };
    return total;
  };
}

function without(whole: Total, part: Total): Total {
  return { cost: excess(whole.cost, part.cost), unpriced: whole.unpriced - part.unpriced };
}
