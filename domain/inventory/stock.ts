import { shortfallOf } from '../demand';
import { about, change, refuse } from '../intent';
import type { Intent, Plan, Situation } from '../intent';
import { exceeds, excess, plus, ZERO } from '../numbers/decimal';
import { MOST_QUANTITY } from '../numbers/read';
import type { DecimalText, Id, Instant, Item } from '../records';

export type Adjustment = 'add' | 'take' | 'set';

export function adjusted(quantity: DecimalText, how: Adjustment, amount: DecimalText): DecimalText {
  if (how === 'set') return amount;
  return how === 'add' ? plus(quantity, amount) : excess(quantity, amount);
}

export function isOverLimit(quantity: DecimalText): boolean {
  return exceeds(quantity, MOST_QUANTITY);
}

export function withStock(item: Item, quantity: DecimalText, now: Instant): Item {
  return { ...item, quantity, updatedAt: now };
}

/** The plan, unless it would put more of one of these items on the shelf than can be stored. */
export function withinLimit<T>(items: readonly Item[], plan: Plan<T>): Plan<T> {
  const item = items.find(({ quantity }) => isOverLimit(quantity));
  return item ? refuse({ kind: 'over-limit', item }) : plan;
}

/** Stock raised by hand until nothing is short has recorded the purchase, so its tick must not count again. */
export function changeByHand(before: Item, fields: Partial<Item>, situation: Situation): Plan<Item> {
  const { records, settings, now } = situation;
  const item = { ...before, ...fields, updatedAt: now };
  const isCovered = (includePlanning: boolean): boolean =>
    shortfallOf(before, records, includePlanning) !== ZERO &&
    shortfallOf(item, records, includePlanning) === ZERO;
  // The line may have been ticked before Planning projects were hidden.
  const settlesTick = records.ticks.has(item.id) && (isCovered(settings.includePlanning) || isCovered(true));
  const changes = { items: { put: [item] }, ticks: { remove: settlesTick ? [item.id] : [] } };
  return withinLimit([item], change(changes, item));
}

export function adjustStock(itemId: Id, how: Adjustment, amount: DecimalText): Intent<Item> {
  return about('items', itemId, (item, situation) => {
    const quantity = adjusted(item.quantity, how, amount);
    return quantity === item.quantity ? change({}, item) : changeByHand(item, { quantity }, situation);
  });
}
