import { costOf, totalOf } from '../costs';
import { change, refuse } from '../intent';
import type { Intent } from '../intent';
import { withinLimit, withStock } from '../inventory/stock';
import { excess, lesser, plus, ZERO } from '../numbers/decimal';
import type { DecimalText, Id, Records, Requirement } from '../records';
import type { Purchase } from '../shopping/restock';
import { materialsOf } from './materials';
import type { Material } from './materials';
import { aboutOpenProject } from './readOnly';

/** Used quantities by requirement id. */
export type UsedQuantities = ReadonlyMap<Id, DecimalText>;

export interface Usage extends Material {
  readonly used: DecimalText;
  /** A ticked purchase, which joins the stock before anything is taken off. */
  readonly bought: DecimalText;
  readonly available: DecimalText;
  readonly deducted: DecimalText;
  readonly left: DecimalText;
  readonly cost: DecimalText | null;
}

export function usageOf(material: Material, used: DecimalText, ticks: Records['ticks']): Usage {
  const { item } = material;
  const bought = ticks.get(item.id)?.boughtQty ?? ZERO;
  const available = plus(item.quantity, bought);
  const deducted = lesser(used, available);
  const left = excess(available, used);
  return { ...material, used, bought, available, deducted, left, cost: costOf(used, item.unitPrice) };
}

export function isClamped({ used, deducted }: Usage): boolean {
  return used !== deducted;
}

/** Tools are rarely used up, so one that is still as prefilled is worth a question. */
export function isToolAsPrefilled({ item, requirement, used }: Usage): boolean {
  return item.category === 'tools' && used === requirement.requiredQty;
}

/** The value is the purchases that were taken into stock on the way. */
export function completeProject(projectId: Id, quantities: UsedQuantities): Intent<Purchase[]> {
  return aboutOpenProject(projectId, (project, { records, now }) => {
    const usages: Usage[] = [];
    for (const material of materialsOf(projectId, records)) {
      const used = quantities.get(material.requirement.id);
      if (used === undefined) return refuse({ kind: 'materials-changed' });
      usages.push(usageOf(material, used, records.ticks));
    }

    const purchases = usages
      .filter(({ bought }) => bought !== ZERO)
      .map(({ item, bought }) => ({ item, quantity: bought }));
    const changes = {
      projects: {
        put: [
          { ...project, status: 'completed' as const, completedAt: now, totalCost: totalOf(usages).cost },
        ],
      },
      requirements: { put: usages.map(snapshotOf) },
      items: {
        put: usages.flatMap(({ item, left }) => (left === item.quantity ? [] : withStock(item, left, now))),
      },
      ticks: { remove: purchases.map(({ item }) => item.id) },
    };
    const restocked = usages.map(({ item, available }) => withStock(item, available, now));
    return withinLimit(restocked, change(changes, purchases));
  });
}

function snapshotOf({ requirement, item, used, deducted }: Usage): Requirement {
  return {
    ...requirement,
    usedQty: used,
    deductedQty: deducted,
    unitPriceAtCompletion: item.unitPrice,
    nameAtCompletion: item.name,
    sizeAtCompletion: item.size,
    unitAtCompletion: item.unit,
  };
}
