import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { TEXT_SIZES, TOUCH_TARGET } from '@/assets/theme/tokens';
import { expect, test } from './support/app';
import { holdToasts } from './support/toasts';
import { CROWDED_WORKSHOP, TOURS } from './support/tours';

const WINDOWS = {
  'a small phone': { width: 320, height: 640 },
  'a tablet': { width: 1024, height: 768 },
};

const LABEL_IN_NAME = 'label-content-name-mismatch';

const axe = (page: Page) => new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).setLegacyMode();

/** Axe misses the words of a row that are scrolled out of sight, so such a row is judged again in full view. */
async function isNamedAsShown(page: Page, selector: string) {
  await page.locator(selector).evaluate((row) => row.scrollIntoView({ block: 'center' }));
  const { violations } = await axe(page).include(selector).withRules(LABEL_IN_NAME).analyze();
  return violations.length === 0;
}

async function axeViolations(page: Page) {
  const found = [];
  for (const { id, nodes } of (await axe(page).analyze()).violations) {
    for (const { target, html } of nodes) {
      if (id !== LABEL_IN_NAME || !(await isNamedAsShown(page, String(target)))) found.push(`${id}: ${html}`);
    }
  }
  return found;
}

function smallControls(page: Page) {
  return page
    .locator('input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]')
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], least) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < least)
          .map(({ ariaLabel, offsetWidth, offsetHeight }) => `${ariaLabel}: ${offsetWidth}x${offsetHeight}`),
      TOUCH_TARGET,
    );
}

/** Text and controls that stick out of the window, unless they are in a strip that is made to scroll sideways. */
function overflowing(page: Page) {
  return page
    .locator('[dir=auto], [aria-label]')
    .filter({ visible: true })
    .evaluateAll((elements) => {
      const isInStrip = (element: Element | null) =>
        element !== null &&
        (getComputedStyle(element).overflowX === 'auto' || isInStrip(element.parentElement));
      return elements
        .filter((element) => {
          const { left, right } = element.getBoundingClientRect();
          const sticksOut = left < -1 || right > innerWidth + 1;
          return sticksOut && !element.closest('[aria-hidden=true]') && !isInStrip(element);
        })
        .map((element) => element.ariaLabel ?? element.textContent);
    });
}

/** It waits, because a photo that is sliding in sticks out for a moment. */
const expectToFit = (page: Page, stop: string) => expect.poll(() => overflowing(page), stop).toEqual([]);

for (const [device, viewport] of Object.entries(WINDOWS)) {
  test.describe(`on ${device}`, () => {
    test.use({ device: { viewport, args: ['--deny-permission-prompts'] } });

    for (const [part, tour] of Object.entries(TOURS)) {
      test(`${part} passes axe in light and dark, fits the window and has large controls`, async ({
        app,
      }) => {
        await holdToasts(app);
        await app.seed(CROWDED_WORKSHOP);
        await tour(app, async (stop) => {
          const { page } = app;
          for (const colorScheme of ['dark', 'light'] as const) {
            await page.emulateMedia({ colorScheme });
            expect.soft(await axeViolations(page), `${stop}, ${colorScheme}`).toEqual([]);
          }
          expect.soft(await smallControls(page), stop).toEqual([]);
          await expectToFit(page, stop);
        });
      });
    }
  });
}

// A stand-in for a phone's setting, and a harder one: there, headers and tabs stop growing sooner.
const DOUBLE_TEXT = Object.entries(TEXT_SIZES)
  .map(
    ([size, line]) => `#root .text-${size} { font-size: ${Number(size) * 2}px; line-height: ${line * 2}px }`,
  )
  .join('');

for (const part of ['inventory', 'shopping'] as const) {
  test(`${part} fits the window, and stays within reach, with text of twice the size`, async ({ app }) => {
    await holdToasts(app);
    await app.seed(CROWDED_WORKSHOP);
    await app.page.addStyleTag({ content: DOUBLE_TEXT });
    await TOURS[part](app, (stop) => expectToFit(app.page, stop));
  });
}
