import type { ItemFields } from '@/domain/inventory/items';
import type { ProjectFields } from '@/domain/projects/projects';
import type { DecimalText, Id, Item, Project } from '@/domain/records';
import { anItem, aProject, aRequirement } from '../../support/rows';
import { startWith } from './testApp';

export function itemFields(overrides: Partial<ItemFields> = {}): ItemFields {
  const { id, createdAt, updatedAt, ...fields } = anItem(overrides);
  return fields;
}

export function projectFields(overrides: Partial<ProjectFields> = {}): ProjectFields {
  return { title: 'Bench', description: null, targetPhotoPath: null, status: 'planning', ...overrides };
}

/** Its id is, for instance, "project/item". */
export function need(projectId: Id, itemId: Id, requiredQty: DecimalText) {
  return aRequirement({ id: `${projectId}/${itemId}`, projectId, itemId, requiredQty });
}

/** One item, "item", of which one Active project, "project", needs some. */
export function startNeeding(required: DecimalText, item: Partial<Item>, project: Partial<Project> = {}) {
  return startWith({
    items: [anItem(item)],
    projects: [aProject(project)],
    requirements: [need('project', 'item', required)],
  });
}

/** The same, but the Active projects "a" and "b" each need as much. */
export function startCompeting(required: DecimalText, item: Partial<Item>) {
  return startWith({
    items: [anItem(item)],
    projects: [aProject({ id: 'a' }), aProject({ id: 'b' })],
    requirements: [need('a', 'item', required), need('b', 'item', required)],
  });
}

/** Two items, "item" and "glue", and the Active project "project" needs 5 of each. */
export function startNeedingTwo(item: Partial<Item>, glue: Partial<Item>) {
  return startWith({
    items: [anItem(item), anItem({ id: 'glue', name: 'Wood glue', ...glue })],
    projects: [aProject()],
    requirements: [need('project', 'item', '5'), need('project', 'glue', '5')],
  });
}
