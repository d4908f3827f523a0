import { SPLIT_FROM_WIDTH } from '@/assets/theme/tokens';
import { aProgressPhoto, aProject, aStep, aTick, anItem } from '../../support/rows';
import type { Rows } from '../../support/rows';
import { openList } from './actions';
import { expect } from './app';
import type { App } from './app';
import { sheetButton } from './places';
import { SITE_URL } from './site';
import { databaseOf, leaveApp, putDatabase } from './storage';
import { needing } from './workshops';

const GERMAN = 'Edelstahlsenkkopfholzbauschraubensortimentskasteneinsatz';
const JAPANESE = 'ステンレス製皿頭木ねじ十字穴付き屋外用防錆処理済み大容量お徳用パック';
const PROJECT = 'Gartengeräteschuppendachentwässerungsrinnenerneuerung';
const PLAN = '週末に作る子供部屋の壁一面の本棚と収納付きベンチの計画';

/** Something of everything, under names as long as they come. */
export const CROWDED_WORKSHOP: Rows = {
  items: [
    anItem({
      id: 'german',
      name: GERMAN,
      size: '4,5 × 120 mm Teilgewindeausführung',
      quantity: '12345.678',
      unit: 'Verpackungseinheiten',
      unitPrice: '98765.43',
      photoPath: 'german.jpg',
      notes: `${GERMAN} ${JAPANESE}`,
    }),
    anItem({ id: 'japanese', name: JAPANESE, size: '呼び径4×長さ40ミリ', category: 'tools', unit: '箱' }),
    anItem({ id: 'spare', name: GERMAN, size: '6 mm' }),
  ],
  projects: [
    aProject({ title: PROJECT, description: PLAN, targetPhotoPath: 'target.jpg' }),
    aProject({ id: 'plan', title: PLAN, status: 'planning' }),
  ],
  requirements: [needing('german', '23456'), needing('japanese', '5'), needing('german', '1', 'plan')],
  steps: [
    aStep({ text: GERMAN, doneAt: '2026-05-03T09:00:00.000Z' }),
    aStep({ id: 'second', position: 1, text: JAPANESE }),
  ],
  progressPhotos: [aProgressPhoto({ caption: GERMAN })],
  ticks: [aTick({ itemId: 'japanese' }), aTick({ itemId: 'spare' })],
};

/** Called at each stop of a tour, with the stop's name. */
export type Inspect = (stop: string) => Promise<void>;

async function visitLayer(app: App, inspect: Inspect, opener: string | RegExp, stop: string) {
  await app.press(opener);
  await inspectLayer(app, inspect, stop);
  await app.page.keyboard.press('Escape');
  await expect(app.role('dialog')).toBeHidden();
}

async function inspectLayer(app: App, inspect: Inspect, stop: string) {
  // A trial click waits until the sheet has stopped sliding.
  await app.role('dialog').getByRole('button').last().click({ trial: true });
  await inspect(stop);
}

async function inventory(app: App, inspect: Inspect) {
  await inspect('inventory');
  await visitLayer(app, inspect, /^Order/, 'order sheet');
  await app.field('Search').fill(GERMAN + 's');
  await inspect('search without a match');
  await app.field('Search').clear();

  await app.card(`${GERMAN} 4,5`).click();
  await inspect('item');
  await visitLayer(app, inspect, 'View photo', 'zoom view');
  await visitLayer(app, inspect, 'Adjust quantity', 'quantity sheet');
  await visitLayer(app, inspect, 'Delete', 'delete guard');

  await app.press('Edit');
  await app.field('Quantity').fill('-1');
  await app.press('Save');
  await expect(app.role('alert')).toBeVisible();
  await inspect('item editor with an error');
  await app.press('Take photo');
  await inspectLayer(app, inspect, 'camera');
  await app.press('Shutter');
  await expect(app.button('Use photo')).toBeVisible();
  await inspect('photo just taken');
}

async function project(app: App, inspect: Inspect) {
  await app.openTab('Projects');
  await inspect('projects');
  await app.card(PROJECT).click();
  await inspect('materials');
  await visitLayer(app, inspect, new RegExp(`^${JAPANESE}`), 'material sheet');
  await app.press('Add material');
  await inspect('material picker');
  await app.press('Back');

  await app.openTab('Steps');
  await inspect('steps');
  await visitLayer(app, inspect, `Edit step ${GERMAN}`, 'step sheet');
  await app.openTab('Photos');
  await inspect('timeline');
  await visitLayer(app, inspect, 'Add photo', 'new photo sheet');
  await visitLayer(app, inspect, /^Edit photo/, 'caption sheet');
  await app.openTab('Overview');
  await inspect('overview');
  await app.press('Edit');
  await inspect('project editor');
}

async function completion(app: App, inspect: Inspect) {
  await app.openTab('Projects');
  await app.card(PROJECT).click();
  await app.press('Complete');
  await inspect('completion');
  await app.press('Confirm');
  await inspectLayer(app, inspect, 'tools question');
  await app.press('Keep my tools');
  await expect(app.text(/^First added/)).toBeVisible();
  await inspect('cost summary and toast');
  await visitLayer(app, inspect, 'Reopen', 'reopen question');
}

async function shopping(app: App, inspect: Inspect) {
  await app.openTab('Shopping');
  await inspect('shopping list');
  await visitLayer(app, inspect, new RegExp(`^${GERMAN}`), 'line sheet');
  await app.press(new RegExp(`^View photo of ${GERMAN}`));
  await inspect('viewer');
  await app.press('Next');
  await app.field('Bought quantity').fill('many');
  await app.page.keyboard.press('Enter');
  await inspect('viewer without a photo, with an error');
  await app.press('Close');
  await expect(app.text(/^Could not save/)).toBeVisible();
  await inspect('failure toast');
  await app.press('Add bought to inventory');
  await expect(app.button('Undo')).toBeVisible();
  await inspect('undo toast');
}

async function settings(app: App, inspect: Inspect) {
  await app.openTab('Settings');
  await inspect('settings');
  await visitLayer(app, inspect, /^Currency symbol/, 'currency sheet');
  await app.press(/^Units/);
  await inspect('units');
  await app.press('Back');
  await app.press('Delete all data');
  await inspectLayer(app, inspect, 'erase sheet');

  await app.field('Type DELETE to confirm').fill('DELETE');
  await sheetButton(app, 'Delete').click();
  await expect(app.text('All data deleted')).toBeVisible();
  for (const tab of ['Inventory', 'Projects', 'Shopping']) {
    await app.openTab(tab);
    await inspect(`empty ${tab}`);
  }
}

async function questions(app: App, inspect: Inspect) {
  await app.card(`${GERMAN} 6 mm`).click();
  await visitLayer(app, inspect, 'Delete', 'question before deleting an item');
  await app.press('Duplicate');
  await app.field('Quantity').fill('3');
  await visitLayer(app, inspect, 'Save', 'question about an item entered twice');
  await app.context.clearPermissions();
  await app.press('Take photo');
  await app.press('Open settings');
  await expect(app.role('alert')).toBeVisible();
  await inspect('denied camera, with a warning toast');
  await app.press('Back');
  await inspectLayer(app, inspect, 'question before discarding');
  await app.press('Discard');

  await openList(app, 'Projects');
  await app.card(PROJECT).click();
  await app.openTab('Photos');
  await app.press(/^Edit photo/);
  await sheetButton(app, 'Delete').click();
  await expect(app.role('heading', 'Delete this photo?')).toBeVisible();
  await inspectLayer(app, inspect, 'question before deleting a photo');
  await sheetButton(app, 'Delete').click();
  await expect(app.role('dialog')).toBeHidden();
  await visitLayer(app, inspect, 'Delete', 'question before deleting a project');
}

async function trouble(app: App, inspect: Inspect) {
  const first = app.page;
  app.page = await app.context.newPage();
  await app.page.goto(SITE_URL);
  await expect(app.button('Try again')).toBeVisible();
  await inspect('open in another tab');
  await app.page.close();

  app.page = first;
  const databases = {
    'Your data is damaged': (await databaseOf({})).fill(0xab, 0, 100),
    'Your data is from a newer release': await databaseOf({}, 'PRAGMA user_version = 999'),
  };
  for (const [title, bytes] of Object.entries(databases)) {
    await leaveApp(app.page);
    await putDatabase(app.page, bytes);
    await app.page.goto(SITE_URL);
    await expect(app.text(title)).toBeVisible();
    await inspect(title);
  }
}

/** Only beside the list can one tab keep a screen open while another deletes its subject. */
async function deleted(app: App, inspect: Inspect) {
  const window = app.page.viewportSize();
  await app.page.setViewportSize({ width: SPLIT_FROM_WIDTH, height: window.height });
  await app.card(`${GERMAN} 4,5`).click();
  await app.card(PLAN).click();
  await app.openTab('Projects');
  await app.card(PLAN).click();
  await app.press('Delete');
  await sheetButton(app, 'Delete').click();
  await app.openTab('Inventory');
  await app.page.setViewportSize(window);
  await expect(app.text('This project has been deleted')).toBeVisible();
  await inspect('deleted project');
}

/** Together they stop at every screen, sheet and kind of toast. Each starts on the crowded workshop's inventory. */
export const TOURS = { inventory, project, completion, shopping, settings, questions, trouble, deleted };
