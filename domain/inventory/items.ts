import { demandFor } from '../demand';
import { about, change, refuse } from '../intent';
import type { Intent } from '../intent';
import { idsOf } from '../lookups';
import { plus } from '../numbers/decimal';
import type { Id, Item, Project, Records, Status } from '../records';
import { sameNameAndSize, sameUnit } from '../sizes/identity';
import { changeByHand } from './stock';

export type ItemFields = Omit<Item, 'id' | 'createdAt' | 'updatedAt'>;

export function addItem(fields: ItemFields): Intent<Item> {
  return ({ now, newId }) => {
    const item = { ...fields, id: newId(), createdAt: now, updatedAt: now };
    return change({ items: { put: [item] } }, item);
  };
}

/** Refuses an item that is on the shelf already, so that the user can choose between one record and two. */
export function addItemUnlessTwin(fields: ItemFields): Intent<Item> {
  return (situation) => {
    const twins = [...situation.records.items.values()].filter((item) => sameNameAndSize(item, fields));
    const twin = twins.find((item) => sameUnit(item.unit, fields.unit)) ?? twins[0];
    return twin ? refuse({ kind: 'twin', twin }) : addItem(fields)(situation);
  };
}

/** The existing item keeps its fields and takes only those that it lacks. */
export function addToTwin(twinId: Id, fields: ItemFields): Intent<Item> {
  return about('items', twinId, (twin, situation) => {
    if (!sameUnit(twin.unit, fields.unit)) return refuse({ kind: 'other-unit', item: twin });
    const merged = {
      quantity: plus(twin.quantity, fields.quantity),
      unitPrice: twin.unitPrice ?? fields.unitPrice,
      notes: twin.notes ?? fields.notes,
      photoPath: twin.photoPath ?? fields.photoPath,
    };
    return changeByHand(twin, merged, situation);
  });
}

export function editItem(itemId: Id, changed: Partial<ItemFields>): Intent<Item> {
  return about('items', itemId, (item, situation) =>
    Object.keys(changed).length === 0 ? change({}, item) : changeByHand(item, changed, situation),
  );
}

export function projectsNeeding(itemId: Id, records: Records, status: Status): Project[] {
  const projects = demandFor(itemId, records, true).shares.map((share) => share.project);
  return projects.filter((project) => project.status === status);
}

/** Planning projects lose their row. Completed ones keep theirs, which holds its own snapshot. */
export function deleteItem(itemId: Id): Intent {
  return about('items', itemId, (item, { records }) => {
    const projects = projectsNeeding(itemId, records, 'active');
    if (projects.length > 0) return refuse({ kind: 'needed-by-active', item, projects });

    const rows = [...records.requirements.values()].filter((row) => row.itemId === itemId);
    return change({
      items: { remove: [itemId] },
      ticks: { remove: [itemId] },
      requirements: {
        put: rows.filter((row) => row.usedQty !== null).map((row) => ({ ...row, itemId: null })),
        remove: idsOf(rows.filter((row) => row.usedQty === null)),
      },
    });
  });
}
