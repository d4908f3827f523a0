// The shopping list worked out again in whole numbers, with none of the app's code.
import type { Records } from '@/domain/records';

/** Three decimals of a quantity times two of a price. */
const PLACES = 5;
const UNIT = 10n ** BigInt(PLACES);

export function scaled(text = '0') {
  const [whole, decimals = ''] = text.split('.');
  return BigInt(whole + decimals.padEnd(PLACES, '0'));
}

function written(value: bigint) {
  return `${value / UNIT}.${String(value % UNIT).padStart(PLACES, '0')}`.replace(/\.?0*$/, '');
}

export function expectedList({ items, projects, requirements, ticks }: Records, includePlanning: boolean) {
  const counted = includePlanning ? ['active', 'planning'] : ['active'];
  const lines: Record<string, object> = {};
  let total = 0n;
  let unpriced = 0;
  for (const item of items.values()) {
    const rows = [...requirements.values()].filter(
      (row) => row.itemId === item.id && counted.includes(projects.get(row.projectId)?.status ?? ''),
    );
    const shortfall = rows.reduce((sum, row) => sum + scaled(row.requiredQty), -scaled(item.quantity));
    if (shortfall <= 0n) continue;

    const tick = ticks.get(item.id);
    const quantity = tick ? scaled(tick.boughtQty) : shortfall;
    const cost = item.unitPrice === null ? null : (quantity * scaled(item.unitPrice)) / UNIT;
    if (cost === null) unpriced += 1;
    else total += cost;
    lines[item.id] = {
      shortfall: written(shortfall),
      quantity: written(quantity),
      cost: cost === null ? null : written(cost),
      projects: rows.map((row) => row.projectId).sort(),
    };
  }
  const stranded = [...ticks.keys()].filter((itemId) => !(itemId in lines)).sort();
  return { lines, stranded, estimate: { cost: written(total), unpriced } };
}
