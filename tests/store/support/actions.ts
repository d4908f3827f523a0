import { addItem, addItemUnlessTwin, addToTwin, deleteItem, editItem } from '@/domain/inventory/items';
import { adjustStock } from '@/domain/inventory/stock';
import type { Adjustment } from '@/domain/inventory/stock';
import { withUnit } from '@/domain/inventory/units';
import { addMaterial, removeMaterial, setRequired } from '@/domain/projects/materials';
import { addProject, deleteProject, editProject } from '@/domain/projects/projects';
import { reopenProject } from '@/domain/projects/reopen';
import { addStep, deleteStep, editStep, moveStep, toggleStep } from '@/domain/projects/steps';
import { addProgressPhoto, deleteProgressPhoto, editCaption } from '@/domain/projects/timeline';
import { CATEGORIES } from '@/domain/records';
import type { DecimalText, TableName } from '@/domain/records';
import { dismissStranded, restock, undoRestock } from '@/domain/shopping/restock';
import type { Purchase, TickPlace } from '@/domain/shopping/restock';
import { adjustBought, setTicked } from '@/domain/shopping/ticks';
import { changeSettings, keepDraft } from '@/redux/writes';
import { itemFields, projectFields } from './scenes';
import type { TestApp } from './testApp';
import { DRAFT } from './workshop';

/** What a user decides while doing something. */
export interface Choices {
  /** Which record or option, counted round and round. */
  readonly nth: number;
  readonly otherNth: number;
  readonly quantity: DecimalText;
  readonly unitPrice: DecimalText | null;
  readonly how: Adjustment;
}

type Action = (app: TestApp, choices: Choices) => Promise<{ readonly ok: boolean }>;

const pick = <T>(options: readonly T[], nth: number): T | undefined => options[nth % options.length];
const idIn = (table: TableName, app: TestApp, nth: number) =>
  pick([...app.records[table].keys()], nth) ?? 'missing';
const listedId = (app: TestApp, nth: number) => pick(Object.keys(app.toBuy), nth) ?? 'missing';
const positive = (quantity: DecimalText) => (quantity === '0' ? '1' : quantity);

const fieldsFrom = ({ otherNth, quantity, unitPrice }: Choices) =>
  itemFields({ name: `Bolt M${otherNth}`, category: pick(CATEGORIES, otherNth), quantity, unitPrice });

/** What the Undo of the last toast would take back. */
export const receipts = new WeakMap<TestApp, readonly Purchase[]>();

async function restockAt(place: TickPlace, app: TestApp) {
  const outcome = await app.attempt(restock(place));
  if (outcome.ok && outcome.value.length > 0) receipts.set(app, outcome.value);
  return outcome;
}

/** Every write that the screens can ask for, but "Delete all data". */
export const ACTIONS = {
  'add an item': (app, choices) => app.attempt(addItemUnlessTwin(fieldsFrom(choices))),
  'add an item with a photo': (app, choices) =>
    app.attemptWithPhoto((photoPath) => addItem({ ...fieldsFrom(choices), photoPath })),
  'duplicate an item': (app, { nth }) =>
    app.attempt(addItem(itemFields(app.records.items.get(idIn('items', app, nth))))),
  'add to a twin': (app, choices) =>
    app.attempt(addToTwin(idIn('items', app, choices.nth), fieldsFrom(choices))),
  'edit an item': (app, choices) =>
    app.attempt(editItem(idIn('items', app, choices.nth), fieldsFrom(choices))),
  'change a unit': (app, { nth }) => app.attempt(editItem(idIn('items', app, nth), { unit: 'box' })),
  'replace an item’s photo': (app, { nth }) =>
    app.attemptWithPhoto((photoPath) => editItem(idIn('items', app, nth), { photoPath })),
  'adjust stock': (app, { nth, how, quantity }) =>
    app.attempt(adjustStock(idIn('items', app, nth), how, quantity)),
  'delete an item': (app, { nth }) => app.attempt(deleteItem(idIn('items', app, nth))),

  'add a project': (app) =>
    app.attemptWithPhoto((path) => addProject(projectFields({ targetPhotoPath: path }))),
  'start or pause a project': (app, { nth }) => {
    const id = idIn('projects', app, nth);
    const isActive = app.records.projects.get(id)?.status === 'active';
    return app.attempt(editProject(id, { status: isActive ? 'planning' : 'active' }));
  },
  'replace a target photo': (app, { nth }) =>
    app.attemptWithPhoto((targetPhotoPath) => editProject(idIn('projects', app, nth), { targetPhotoPath })),
  'delete a project': (app, { nth }) => app.attempt(deleteProject(idIn('projects', app, nth))),
  'complete a project': (app, { nth, quantity }) =>
    app.attempt(app.completing(idIn('projects', app, nth), quantity)),
  'reopen a project': (app, { nth }) => {
    const completed = [...app.records.projects.values()].filter(({ status }) => status === 'completed');
    return app.attempt(reopenProject(pick(completed, nth)?.id ?? idIn('projects', app, nth)));
  },

  'add a material': (app, { nth, otherNth, quantity }) =>
    app.attempt(addMaterial(idIn('projects', app, nth), idIn('items', app, otherNth), positive(quantity))),
  'change a required quantity': (app, { nth, quantity }) =>
    app.attempt(setRequired(idIn('requirements', app, nth), positive(quantity))),
  'remove a material': (app, { nth }) => app.attempt(removeMaterial(idIn('requirements', app, nth))),

  'add a step': (app, { nth }) => app.attempt(addStep(idIn('projects', app, nth), 'Sand')),
  'edit a step': (app, { nth }) => app.attempt(editStep(idIn('steps', app, nth), `Coat ${nth}`)),
  'tick a step': (app, { nth }) => app.attempt(toggleStep(idIn('steps', app, nth))),
  'move a step': (app, { nth, otherNth }) =>
    app.attempt(moveStep(idIn('steps', app, nth), pick([1, -1, 5, -5], otherNth) ?? 0)),
  'delete a step': (app, { nth }) => app.attempt(deleteStep(idIn('steps', app, nth))),

  'add a progress photo': (app, { nth }) =>
    app.attemptWithPhoto((path) => addProgressPhoto(idIn('projects', app, nth), path, null)),
  'edit a caption': (app, { nth }) =>
    app.attempt(editCaption(idIn('progressPhotos', app, nth), `Day ${nth}`)),
  'delete a progress photo': (app, { nth }) =>
    app.attempt(deleteProgressPhoto(idIn('progressPhotos', app, nth))),

  'tick a line': (app, { nth }) => app.attempt(setTicked(listedId(app, nth), true)),
  'untick a line': (app, { nth }) => app.attempt(setTicked(idIn('ticks', app, nth), false)),
  'change a bought quantity': (app, { nth, how, quantity }) =>
    app.attempt(adjustBought(listedId(app, nth), how, quantity)),
  restock: (app) => restockAt('listed', app),
  'restock stranded ticks': (app) => restockAt('stranded', app),
  'dismiss stranded ticks': (app) => app.attempt(dismissStranded()),
  'undo a restock': async (app) => {
    const outcome = await app.attempt(undoRestock(receipts.get(app) ?? []));
    if (outcome.ok) receipts.delete(app);
    return outcome;
  },

  'switch Planning': (app) => app.includePlanning(!app.state.settings.includePlanning),
  'change other settings': (app, { nth }) =>
    app.dispatch(changeSettings(({ units }) => ({ currencySymbol: '€', units: withUnit(units, `u${nth}`) }))),
  'keep a draft': (app) => app.dispatch(keepDraft(DRAFT)),
} satisfies Record<string, Action>;

export type ActionName = keyof typeof ACTIONS;
export const ACTION_NAMES = Object.keys(ACTIONS) as ActionName[];
