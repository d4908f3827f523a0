import { expect } from './app';
import type { App } from './app';

/** What is typed into the item editor. A field that is left out stays as it is. */
export interface TypedItem {
  name?: string;
  size?: string | null;
  /** In any letter case. */
  category?: string;
  quantity?: string;
  unit?: string;
  price?: string | null;
  notes?: string | null;
}

export type PictureFile = string | { name: string; mimeType: string; buffer: Buffer };

export async function fillItem(app: App, { name, size, category, quantity, unit, price, notes }: TypedItem) {
  const texts = { Name: name, Size: size, Quantity: quantity, Unit: unit, 'Unit price': price, Notes: notes };
  for (const [label, text] of Object.entries(texts)) {
    if (typeof text === 'string') await app.field(label).fill(text);
  }
  if (category) await app.role('radio', new RegExp(`^${category}$`, 'i')).click();
}

/** Saves the editor or sheet that is open, and waits until it is gone. */
export async function save(app: App) {
  await app.press('Save');
  await expect(app.button('Save')).toBeHidden();
}

/** Goes to a tab's list, from any screen that has no unsaved changes. */
export async function openList(app: App, tab: string) {
  const way = app.role('tab', tab);
  const isListInSight = async () => {
    await expect(way.or(app.button('Back')).first()).toBeVisible();
    return way.isVisible();
  };
  while (!(await isListInSight())) await app.press('Back');
  await way.click();
  await expect(app.role('heading', tab)).toBeVisible();
}

/** Opens the item editor and fills it in, without saving. */
export async function startItem(app: App, item: TypedItem) {
  await openList(app, 'Inventory');
  await app.press('Add item');
  await fillItem(app, item);
}

/** Ends on the inventory. */
export async function addItem(app: App, item: TypedItem) {
  await startItem(app, { quantity: '0', ...item });
  await save(app);
}

/** Ends on the new project's own screen, where `addMaterial` starts. */
export async function addProject(app: App, title: string, status = 'Planning') {
  await openList(app, 'Projects');
  await app.press('Add project');
  await app.field('Title').fill(title);
  await app.role('radio', new RegExp(`^${status}$`, 'i')).click();
  await save(app);
  await app.card(`${title},`).click();
}

/** Answers the sheet that asks how much the project needs. */
export async function enterRequired(app: App, quantity: string) {
  await app.field('Required quantity').fill(quantity);
  await save(app);
  await expect(app.button('Add material')).toBeVisible();
}

/** From a project's Materials, and back there. */
export async function addMaterial(app: App, itemStart: string, quantity: string) {
  await app.press('Add material');
  await expect(app.role('heading', 'Add material')).toBeVisible();
  await app.card(itemStart).click();
  await enterRequired(app, quantity);
}

/** From wherever "Take photo" is offered. */
export async function takePhoto(app: App) {
  await app.press('Take photo');
  await app.press('Shutter');
  await app.press('Use photo');
  await expect(app.button('Use photo')).toBeHidden();
}

export async function openChooser(app: App) {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.press('Choose photo')]);
  return chooser;
}

/** From wherever "Choose photo" is offered. */
export async function choosePhoto(app: App, file: PictureFile) {
  await (await openChooser(app)).setFiles(file);
}

/** The largest pictures take a busy machine longer than any other step. */
export const PREPARING_A_PHOTO = { timeout: 60_000 };

/** Chooses a form's first photo and waits until it is prepared. */
export async function attachPhoto(app: App, file: PictureFile) {
  await choosePhoto(app, file);
  await app.button('Remove photo').waitFor(PREPARING_A_PHOTO);
}
