import type { Locator } from '@playwright/test';
import type { Rows } from '../../support/rows';
import { openList } from './actions';
import { expect } from './app';
import type { App } from './app';
import { storedPhotos } from './stored';
import { centreOf } from './touch';

export async function startShopping(app: App, rows: Rows) {
  await app.seed(rows);
  await app.openTab('Shopping');
}

export async function startInProject(app: App, rows: Rows, segment = 'Materials') {
  await app.seed(rows);
  await app.openTab('Projects');
  await app.card(rows.projects[0].title).click();
  await app.openTab(segment);
}

/** Leaves for the inventory, and reads the item's card there. */
export async function expectStock(app: App, item: string, amount: string) {
  await openList(app, 'Inventory');
  await expect(app.card(`${item}, ${amount},`)).toBeVisible();
}

export const photoFiles = async (app: App) => Object.keys(await storedPhotos(app.page));

export const sheetButton = (app: App, name: string) =>
  app.role('dialog').getByRole('button', { name, exact: true });

/** The value under a small grey label. */
export const figure = (app: App, label: string) => app.text(label).locator('xpath=following-sibling::*[1]');

/** Scrolls the list that holds `anyRow` until `row` is in its middle. Rows are mounted only as they come near. */
export async function scrollTo(row: Locator, anyRow: Locator) {
  await anyRow.first().hover();
  await expect(async () => {
    if ((await row.count()) === 0) await row.page().mouse.wheel(0, 400);
    await expect(row).toBeAttached({ timeout: 250 });
  }).toPass({ intervals: [0] });
  await expect(async () => {
    await row.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await expect(row).toBeInViewport({ ratio: 1, timeout: 250 });
  }).toPass();
  await row.hover();
  return centreOf(row);
}

/** Names from the top of the window down. A recycling list keeps its rows in any order in the document. */
export function namesFromTop(controls: Locator): Promise<string[]> {
  return controls.evaluateAll((elements) =>
    elements
      .sort((one, other) => one.getBoundingClientRect().y - other.getBoundingClientRect().y)
      .map((element) => element.ariaLabel ?? element.textContent),
  );
}
