import type { Locator } from '@playwright/test';
import { aProject, aStep } from '../support/rows';
import { expect, test } from './support/app';
import type { App } from './support/app';
import { namesFromTop, sheetButton, startInProject } from './support/places';
import { centreOf, swipe } from './support/touch';
import { numbered } from './support/workshops';

function startWithSteps(app: App, texts: string[]) {
  const steps = texts.map((text, position) => aStep({ id: text, text, position }));
  return startInProject(app, { projects: [aProject()], steps }, 'Steps');
}

const expectSteps = (app: App, texts: string[]) =>
  expect.poll(() => namesFromTop(app.role('checkbox'))).toEqual(texts);

const handleOf = (app: App, step: string) => app.page.getByLabel(`Drag ${step}`, { exact: true });

test('steps are added one after another, edited, ticked and deleted', async ({ app }) => {
  await startWithSteps(app, []);
  await expect(app.text('No steps')).toBeVisible();
  await app.press('Add step');
  await expect(app.role('alert')).toHaveText(/cannot be empty/);

  for (const text of ['Measure', 'Cut', 'Sand']) {
    await app.field('New step').fill(text);
    await app.page.keyboard.press('Enter');
  }
  await app.checkbox('Measure').click();
  await app.checkbox('Cut').click();
  await expect(app.text('66%')).toBeVisible();

  await app.press('Edit step Cut');
  await app.field('Step').fill('Cut to length');
  await app.press('Save');
  await expect(app.checkbox('Cut to length')).toBeChecked();

  await app.press('Edit step Measure');
  await sheetButton(app, 'Delete').click();
  await expectSteps(app, ['Cut to length', 'Sand']);
  await expect(app.text('50%')).toBeVisible();
});

test('a step moves up and down without dragging', async ({ app }) => {
  await startWithSteps(app, ['Measure', 'Cut', 'Sand']);
  await app.press('Edit step Sand');
  await expect(app.button('Move down')).toBeDisabled();
  await app.press('Move up');
  await app.press('Move up');
  await expect(app.button('Move up')).toBeDisabled();
  await app.press('Move down');
  await expect(app.text('Step 2 of 3')).toBeVisible();
  await app.press('Cancel');
  await expectSteps(app, ['Measure', 'Sand', 'Cut']);
});

const DRAGS = {
  mouse: async (handle: Locator, y: number) => {
    const { mouse } = handle.page();
    const from = await centreOf(handle);
    await mouse.move(from.x, from.y);
    await mouse.down();
    await mouse.move(from.x, from.y + y, { steps: 10 });
    await mouse.up();
  },
  touch: (handle: Locator, y: number) => swipe(handle, { y }),
};

for (const [pointer, drag] of Object.entries(DRAGS)) {
  test(`a step is dragged down and up by ${pointer}, and the order is kept`, async ({ app }) => {
    const dragOnto = async (step: string, other: string) => {
      const handle = handleOf(app, step);
      await handle.hover();
      await drag(handle, (await centreOf(handleOf(app, other))).y - (await centreOf(handle)).y);
    };
    await startWithSteps(app, ['Measure', 'Cut', 'Sand', 'Paint']);
    await dragOnto('Measure', 'Sand');
    await expectSteps(app, ['Cut', 'Sand', 'Measure', 'Paint']);
    await dragOnto('Paint', 'Cut');
    await expectSteps(app, ['Paint', 'Cut', 'Sand', 'Measure']);

    await app.openTab('Overview');
    await app.openTab('Steps');
    await expectSteps(app, ['Paint', 'Cut', 'Sand', 'Measure']);
  });
}

test('a swipe over the steps scrolls them, and ticks none', async ({ app }) => {
  await startWithSteps(
    app,
    numbered(30, (number) => `Step ${number}`),
  );
  await expect(app.checkbox('Step 1')).toBeInViewport();
  await swipe(app.checkbox('Step 9'), { y: -300 });
  await expect(app.checkbox('Step 1')).not.toBeInViewport();
  await expect(app.checkbox('Step 15')).toBeInViewport();
  await expect(app.text('0/30')).toBeVisible();
});
