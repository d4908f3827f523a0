import { change, refuse } from '../intent';
import type { Intent, Plan } from '../intent';
import { isOverLimit, withinLimit, withStock } from '../inventory/stock';
import { exceeds, excess, plus, ZERO } from '../numbers/decimal';
import type { DecimalText, Instant, Item, Records, Tick } from '../records';
import { shoppingLineOf } from './list';

export interface Purchase {
  readonly item: Item;
  readonly quantity: DecimalText;
}

/** A tick is stranded when its line has left the list, for instance because its project was deleted. */
export type TickPlace = 'listed' | 'stranded';

export function purchasesAt(place: TickPlace, records: Records, includePlanning: boolean): Purchase[] {
  return [...records.ticks.values()].flatMap(({ itemId, boughtQty }) => {
    const item = records.items.get(itemId);
    const isListed = shoppingLineOf(itemId, records, includePlanning) !== undefined;
    return item && isListed === (place === 'listed') ? { item, quantity: boughtQty } : [];
  });
}

/** Moves purchases onto the shelf. Its value is the receipt that `undoRestock` takes. */
export function restock(place: TickPlace): Intent<Purchase[]> {
  return ({ records, settings, now }) => {
    const purchases = purchasesAt(place, records, settings.includePlanning);
    const raised = purchases.map(({ item, quantity }) => withStock(item, plus(item.quantity, quantity), now));
    return withinLimit(raised, change({ items: { put: raised }, ticks: untick(purchases) }, purchases));
  };
}

export function dismissStranded(): Intent {
  return ({ records, settings }) =>
    change({ ticks: untick(purchasesAt('stranded', records, settings.includePlanning)) });
}

export function undoRestock(receipt: readonly Purchase[]): Intent {
  return ({ records, now }) => takeBack(receipt, records, now);
}

function untick(purchases: readonly Purchase[]): { remove: string[] } {
  return { remove: purchases.map(({ item }) => item.id) };
}

function takeBack(receipt: readonly Purchase[], records: Records, now: Instant): Plan<void> {
  const items: Item[] = [];
  const ticks: Tick[] = [];
  for (const { item: asBought, quantity } of receipt) {
    const item = records.items.get(asBought.id);
    if (!item || exceeds(quantity, item.quantity)) return refuse({ kind: 'already-used', item: asBought });

    // A line bought short may have been ticked again since, and that purchase counts too.
    const boughtQty = plus(quantity, records.ticks.get(item.id)?.boughtQty ?? ZERO);
    if (isOverLimit(boughtQty)) return refuse({ kind: 'over-limit', item });

    items.push(withStock(item, excess(item.quantity, quantity), now));
    ticks.push({ itemId: item.id, boughtQty, updatedAt: now });
  }
  return change({ items: { put: items }, ticks: { put: ticks } });
}
