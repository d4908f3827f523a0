import type { Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

const MOVES = 10;

export async function centreOf(target: Locator): Promise<Point> {
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

const shifted = (from: Point, { x = 0, y = 0 }: Partial<Point>, share = 1): Point => ({
  x: from.x + x * share,
  y: from.y + y * share,
});

/** Real touch events, which the browser treats as it does a finger's. Playwright itself can only tap. */
async function touchscreenOf(page: Page) {
  const session = await page.context().newCDPSession(page);
  return (type: 'touchStart' | 'touchMove' | 'touchEnd', fingers: Point[] = []) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: fingers.map((finger, id) => ({ ...finger, id })),
    });
}

/** Puts fingers down and moves them. It resolves to the function that lifts them. */
async function stroke(page: Page, fingersAt: (share: number) => Point[]) {
  const touch = await touchscreenOf(page);
  await touch('touchStart', fingersAt(0));
  for (let move = 1; move <= MOVES; move++) await touch('touchMove', fingersAt(move / MOVES));
  return () => touch('touchEnd');
}

export async function swipe(target: Locator, by: Partial<Point>) {
  const from = await centreOf(target);
  const lift = await stroke(target.page(), (share) => [shifted(from, by, share)]);
  await lift();
}

/** Two fingers go from one distance apart to another. */
export async function pinch(target: Locator, from: number, to: number) {
  const centre = await centreOf(target);
  const lift = await stroke(target.page(), (share) =>
    [-0.5, 0.5].map((side) => shifted(centre, { y: from + (to - from) * share }, side)),
  );
  await lift();
}

/** The events are queued together, so that a busy machine cannot turn a tap into a long press. */
export async function tap(target: Locator, times = 1) {
  const finger = await centreOf(target);
  const touch = await touchscreenOf(target.page());
  await Promise.all(
    Array.from({ length: times }, () => [touch('touchStart', [finger]), touch('touchEnd')]).flat(),
  );
}
