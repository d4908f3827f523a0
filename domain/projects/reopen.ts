import { about, change, refuse } from '../intent';
import type { Intent } from '../intent';
import { withinLimit, withStock } from '../inventory/stock';
import { idsOf, rowsOfProject } from '../lookups';
import { plus, ZERO } from '../numbers/decimal';
import type { DecimalText, Id, Item, Records } from '../records';
import { sameUnit } from '../sizes/identity';
import { NOT_COMPLETED } from './materials';
import { withStart } from './projects';
import { summaryOf } from './summary';
import type { SummaryLine } from './summary';

export interface Reopening {
  readonly restored: { readonly item: Item; readonly quantity: DecimalText }[];
  /** Their item counts in another unit now, so the deducted number would mean something else. */
  readonly otherUnit: SummaryLine[];
  readonly deleted: SummaryLine[];
}

export function previewReopen(projectId: Id, records: Records): Reopening {
  const reopening: Reopening = { restored: [], otherUnit: [], deleted: [] };
  for (const line of summaryOf(records.requirements, projectId)) {
    const item = line.itemId === null ? undefined : records.items.get(line.itemId);
    if (!item) reopening.deleted.push(line);
    else if (line.deducted === ZERO) continue;
    else if (sameUnit(item.unit, line.unit)) reopening.restored.push({ item, quantity: line.deducted });
    else reopening.otherUnit.push(line);
  }
  return reopening;
}

export function reopenProject(projectId: Id): Intent {
  return about('projects', projectId, (project, { records, now }) => {
    if (project.status !== 'completed') return refuse({ kind: 'not-completed' });

    const { restored, deleted } = previewReopen(projectId, records);
    const items = restored.map(({ item, quantity }) => withStock(item, plus(item.quantity, quantity), now));
    const kept = rowsOfProject(records.requirements, projectId).filter((row) => row.itemId !== null);
    const changes = {
      projects: {
        put: [withStart({ ...project, status: 'active', completedAt: null, totalCost: null }, now)],
      },
      requirements: { put: kept.map((row) => ({ ...row, ...NOT_COMPLETED })), remove: idsOf(deleted) },
      items: { put: items },
    };
    return withinLimit(items, change(changes));
  });
}
