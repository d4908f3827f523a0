import { weakMapMemoize } from 'reselect';
import { excess, sum, ZERO } from './numbers/decimal';
import type { DecimalText, Id, Item, Project, Records, Requirement, Table } from './records';
import { compareText } from './sorting';

export interface Share {
  readonly project: Project;
  readonly quantity: DecimalText;
}

/** What projects need of one item. Stock is never reserved: needs are summed, then stock is taken off once. */
export interface Demand {
  readonly need: DecimalText;
  /** Oldest project first. */
  readonly shares: readonly Share[];
}

export type DemandByItem = ReadonlyMap<Id, Demand>;

const NO_DEMAND: Demand = { need: ZERO, shares: [] };

/** The demand of Active projects, and of Planning ones if they are included. */
export function demandByItem({ requirements, projects }: Records, includePlanning: boolean): DemandByItem {
  return sumDemand(requirements, projects, includePlanning);
}

export function demandFor(itemId: Id, records: Records, includePlanning: boolean): Demand {
  return demandByItem(records, includePlanning).get(itemId) ?? NO_DEMAND;
}

export function shortfallOf(item: Item, records: Records, includePlanning: boolean): DecimalText {
  return excess(demandFor(item.id, records, includePlanning).need, item.quantity);
}

const sumDemand = weakMapMemoize(
  (requirements: Table<Requirement>, projects: Table<Project>, includePlanning: boolean): DemandByItem => {
    const demand = new Map<Id, { need: DecimalText; shares: Share[] }>();
    for (const { projectId, itemId, requiredQty: quantity } of requirements.values()) {
      const project = projects.get(projectId);
      if (!project || !itemId || !counts(project, includePlanning)) continue;
      const shares = demand.get(itemId)?.shares;
      if (shares) shares.push({ project, quantity });
      else demand.set(itemId, { need: quantity, shares: [{ project, quantity }] });
    }
    for (const shared of demand.values()) {
      if (shared.shares.length === 1) continue;
      shared.need = sum(shared.shares.sort(oldestFirst).map((share) => share.quantity));
    }
    return demand;
  },
);

function counts({ status }: Project, includePlanning: boolean): boolean {
  return status === 'active' || (includePlanning && status === 'planning');
}

function oldestFirst({ project: a }: Share, { project: b }: Share): number {
  return compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id);
}
