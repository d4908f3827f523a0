import { weakMapMemoize } from 'reselect';
import { excess, plus, ZERO } from './numbers/decimal';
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
    for (const row of requirements.values()) {
      // Most rows are completed ones, which show that without a look at their project.
      if (row.usedQty !== null) continue;
      const { projectId, itemId, requiredQty: quantity } = row;
      const project = projects.get(projectId);
      if (!project || !itemId || !counts(project, includePlanning)) continue;

      const known = demand.get(itemId);
      if (known) {
        known.need = plus(known.need, quantity);
        known.shares.push({ project, quantity });
        known.shares.sort(oldestFirst);
      } else {
        demand.set(itemId, { need: quantity, shares: [{ project, quantity }] });
      }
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
