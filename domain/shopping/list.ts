import { costOf } from '../costs';
import { demandByItem } from '../demand';
import type { Demand } from '../demand';
import { exceeds, excess } from '../numbers/decimal';
import { CATEGORIES } from '../records';
import type { DecimalText, Id, Item, Records, Tick } from '../records';
import type { Comparator } from '../sorting';

export interface ShoppingLine {
  readonly item: Item;
  readonly demand: Demand;
  readonly tick: Tick | undefined;
  readonly shortfall: DecimalText;
  /** What was bought once the line is ticked, and the shortfall until then. */
  readonly quantity: DecimalText;
  readonly cost: DecimalText | null;
}

/** Every item that projects need more of than is in stock, in no particular order. */
export function shoppingLines(records: Records, includePlanning: boolean): ShoppingLine[] {
  const lines: ShoppingLine[] = [];
  demandByItem(records, includePlanning).forEach((demand, itemId) => {
    const line = lineFrom(records, itemId, demand);
    if (line) lines.push(line);
  });
  return lines;
}

export function shoppingLineOf(
  itemId: Id,
  records: Records,
  includePlanning: boolean,
): ShoppingLine | undefined {
  const demand = demandByItem(records, includePlanning).get(itemId);
  return demand && lineFrom(records, itemId, demand);
}

export function aisleOrder(compareItems: Comparator<Item>): Comparator<ShoppingLine> {
  return ({ item: a }, { item: b }) =>
    CATEGORIES.indexOf(a.category) - CATEGORIES.indexOf(b.category) || compareItems(a, b);
}

// An unchanged line stays the same object, so that one tick redoes one line's sums and redraws one row.
const knownLines = new WeakMap<Demand, ShoppingLine>();

function lineFrom({ items, ticks }: Records, itemId: Id, demand: Demand): ShoppingLine | undefined {
  const item = items.get(itemId);
  if (!item || !exceeds(demand.need, item.quantity)) return undefined;

  const tick = ticks.get(itemId);
  const known = knownLines.get(demand);
  if (known?.item === item && known.tick === tick) return known;

  const shortfall = excess(demand.need, item.quantity);
  const quantity = tick?.boughtQty ?? shortfall;
  const line = { item, demand, tick, shortfall, quantity, cost: costOf(quantity, item.unitPrice) };
  knownLines.set(demand, line);
  return line;
}
