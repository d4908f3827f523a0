import { change, refuse } from '../intent';
import type { Intent, Plan } from '../intent';
import { adjusted, isOverLimit } from '../inventory/stock';
import type { Adjustment } from '../inventory/stock';
import { ZERO } from '../numbers/decimal';
import type { DecimalText, Id, Instant, Item } from '../records';
import { shoppingLineOf } from './list';
import type { ShoppingLine } from './list';

function aboutLine(itemId: Id, plan: (line: ShoppingLine, now: Instant) => Plan<void>): Intent {
  return ({ records, settings, now }) => {
    const line = shoppingLineOf(itemId, records, settings.includePlanning);
    return line ? plan(line, now) : refuse({ kind: 'not-on-list' });
  };
}

/** Buying none is the same as not having ticked. */
function bought(item: Item, boughtQty: DecimalText, now: Instant): Plan<void> {
  if (isOverLimit(boughtQty)) return refuse({ kind: 'over-limit', item });
  if (boughtQty === ZERO) return change({ ticks: { remove: [item.id] } });
  return change({ ticks: { put: [{ itemId: item.id, boughtQty, updatedAt: now }] } });
}

export function setTicked(itemId: Id, ticked: boolean): Intent {
  return aboutLine(itemId, (line, now) => bought(line.item, ticked ? line.quantity : ZERO, now));
}

export function adjustBought(itemId: Id, how: Adjustment, amount: DecimalText): Intent {
  return aboutLine(itemId, (line, now) => bought(line.item, adjusted(line.quantity, how, amount), now));
}
