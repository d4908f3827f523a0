import { fillItem, openList, save } from './support/actions';
import { expect, test } from './support/app';
import { photoFiles, sheetButton } from './support/places';
import { BOARD, PAINT, SHELF } from './support/workshops';

test.beforeEach(async ({ app }) => {
  await app.seed(SHELF);
  await app.openTab('Settings');
});

test('the currency symbol shows with every price, also after a restart', async ({ app }) => {
  await app.press('Currency symbol, None');
  await app.field('Currency symbol').fill('Swiss francs');
  await app.press('Save');
  await expect(app.role('alert')).toHaveText('Too long: use at most 8 characters');
  await app.field('Currency symbol').fill('¥');
  await save(app);

  await app.restart();
  await app.openTab('Shopping');
  await expect(app.card(`${BOARD} — buy 3 pcs, ¥1,440`)).toBeVisible();
  await expect(app.text('¥1,514')).toBeVisible();
});

test('the units list feeds the editor, and removing a unit changes no item', async ({ app }) => {
  await app.press('Units, 10');
  await app.field('New unit').fill('tube');
  await app.press('Add unit');
  await expect(app.button('Remove tube')).toBeVisible();
  await app.field('New unit').fill('box');
  await app.press('Add unit');
  await expect(app.role('alert')).toHaveText('box is on the list already');
  await app.press('Remove pcs');
  await expect(app.button('Remove pcs')).toBeHidden();

  await openList(app, 'Inventory');
  await expect(app.card(`${BOARD}, 2 pcs`)).toBeVisible();
  await app.card(PAINT).click();
  await app.press('Edit');
  await fillItem(app, { unit: '' });
  await expect(app.button('pcs')).toBeHidden();
  await app.press('tube');
  await expect(app.field('Unit')).toHaveValue('tube');
});

test('deleting all data needs the typed word, in any letter case', async ({ app }) => {
  await app.press('Currency symbol, None');
  await app.field('Currency symbol').fill('€');
  await save(app);

  await app.press('Delete all data');
  await app.field('Type DELETE to confirm').fill('yes');
  await sheetButton(app, 'Delete').click();
  await expect(app.role('alert')).toHaveText('Type the word DELETE to go on');
  expect(await photoFiles(app)).toContain('board.jpg');

  await app.field('Type DELETE to confirm').fill('delete');
  await sheetButton(app, 'Delete').click();
  await expect(app.role('status')).toHaveText('All data deleted');
  await app.openTab('Settings');
  await expect(app.button('Currency symbol, None')).toBeVisible();
  await app.openTab('Inventory');
  await expect(app.text('No materials yet')).toBeVisible();
  expect(await photoFiles(app)).toEqual([]);
});
