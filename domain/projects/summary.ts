import { costOf } from '../costs';
import { rowsOfProject } from '../lookups';
import { ZERO } from '../numbers/decimal';
import type { DecimalText, Id, Requirement, Table } from '../records';

/** A completed project's line, from its snapshot alone, so that later changes to the item do not reach it. */
export interface SummaryLine {
  /** The requirement's id. */
  readonly id: Id;
  readonly itemId: Id | null;
  readonly name: string;
  readonly size: string | null;
  readonly unit: string;
  readonly used: DecimalText;
  readonly deducted: DecimalText;
  readonly unitPrice: DecimalText | null;
  readonly cost: DecimalText | null;
}

export function summaryOf(requirements: Table<Requirement>, projectId: Id): SummaryLine[] {
  return rowsOfProject(requirements, projectId).flatMap((row) => {
    const { id, itemId, usedQty: used, unitPriceAtCompletion: unitPrice } = row;
    const { nameAtCompletion: name, sizeAtCompletion: size, unitAtCompletion: unit } = row;
    if (used === null || name === null || unit === null) return [];
    const deducted = row.deductedQty ?? ZERO;
    return { id, itemId, name, size, unit, used, deducted, unitPrice, cost: costOf(used, unitPrice) };
  });
}
