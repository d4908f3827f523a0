import { demandFor } from '../demand';
import { change, refuse } from '../intent';
import type { Intent } from '../intent';
import { isOverLimit } from '../inventory/stock';
import { rowsOfProject } from '../lookups';
import { exceeds, excess, plus } from '../numbers/decimal';
import type { DecimalText, Id, Item, Project, Records, Requirement } from '../records';
import { aboutOpenProject, aboutPartOfOpenProject } from './readOnly';

export interface Material {
  readonly requirement: Requirement;
  readonly item: Item;
}

/** The completion's part of a requirement, as it is while the project is open. */
export const NOT_COMPLETED = {
  usedQty: null,
  deductedQty: null,
  unitPriceAtCompletion: null,
  nameAtCompletion: null,
  sizeAtCompletion: null,
  unitAtCompletion: null,
} as const;

export function materialsOf(projectId: Id, records: Records): Material[] {
  return rowsOfProject(records.requirements, projectId).flatMap((requirement) => {
    const item = requirement.itemId === null ? undefined : records.items.get(requirement.itemId);
    return item ? { requirement, item } : [];
  });
}

export function requirementFor(projectId: Id, itemId: Id, records: Records): Requirement | undefined {
  return rowsOfProject(records.requirements, projectId).find((row) => row.itemId === itemId);
}

/** A project's own view: its need against the whole stock. */
export function ownShortfall({ requirement, item }: Material): DecimalText {
  return excess(requirement.requiredQty, item.quantity);
}

export interface Readiness {
  readonly inStock: number;
  readonly total: number;
}

export function readinessOf(materials: readonly Material[]): Readiness {
  const covered = materials.filter(
    ({ requirement, item }) => !exceeds(requirement.requiredQty, item.quantity),
  );
  return { inStock: covered.length, total: materials.length };
}

export interface Competition {
  readonly others: readonly Project[];
  readonly shortTogether: DecimalText;
}

/** The other open projects that want the same stock. */
export function competitionFor({ requirement, item }: Material, records: Records): Competition {
  const { need, shares } = demandFor(item.id, records, true);
  const others = shares.map((share) => share.project).filter(({ id }) => id !== requirement.projectId);
  return { others, shortTogether: excess(need, item.quantity) };
}

/** An item that the project has already is merged by summing. The value is the row as it now stands. */
export function addMaterial(projectId: Id, itemId: Id, quantity: DecimalText): Intent<Requirement> {
  return aboutOpenProject(projectId, (_, { records, newId }) => {
    const item = records.items.get(itemId);
    if (!item) return refuse({ kind: 'gone' });

    const existing = requirementFor(projectId, itemId, records);
    const row = existing
      ? { ...existing, requiredQty: plus(existing.requiredQty, quantity) }
      : { id: newId(), projectId, itemId, requiredQty: quantity, ...NOT_COMPLETED };
    if (isOverLimit(row.requiredQty)) return refuse({ kind: 'over-limit', item });
    return change({ requirements: { put: [row] } }, row);
  });
}

export function setRequired(requirementId: Id, requiredQty: DecimalText): Intent {
  return aboutPartOfOpenProject('requirements', requirementId, (row) =>
    change({ requirements: { put: [{ ...row, requiredQty }] } }),
  );
}

export function removeMaterial(requirementId: Id): Intent {
  return aboutPartOfOpenProject('requirements', requirementId, () =>
    change({ requirements: { remove: [requirementId] } }),
  );
}
