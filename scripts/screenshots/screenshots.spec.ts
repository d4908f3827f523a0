import {
  addMaterial,
  addProject,
  attachPhoto,
  openList,
  save,
  startItem,
} from '@/tests/browser/support/actions';
import { expect, test } from '@/tests/browser/support/app';
import { BOARDS, PAINT, SCREW } from './drawings';

const SHELF = [
  {
    name: 'Fence paint',
    size: '2.5 L',
    category: 'Paint',
    quantity: '0.5',
    unit: 'can',
    price: '34',
    photo: PAINT,
  },
  { name: 'Pine board 1x4', size: '910 mm', category: 'Lumber', quantity: '2', price: '4.80', photo: BOARDS },
  {
    name: 'Pine board 1x4',
    size: '1820 mm',
    category: 'Lumber',
    quantity: '6',
    price: '8.90',
    photo: BOARDS,
  },
  { name: 'Trigger clamp', size: '300 mm', category: 'Tools', quantity: '4' },
  {
    name: 'Wood screw',
    size: '#8 × 1¼″',
    category: 'Fasteners',
    quantity: '63',
    price: '0.08',
    notes: 'Brass, square drive',
    photo: SCREW,
  },
];
const NEEDS = { 'Pine board 1x4 910': '7', 'Wood screw': '100', 'Fence paint': '1.5' };

/** Long enough for a toast to leave and for pictures to appear. */
const CALM_MS = 3500;

test('the picture in the README', async ({ app }) => {
  const { page } = app;
  const shots: Buffer[] = [];
  const shoot = async () => {
    await page.waitForTimeout(CALM_MS);
    shots.push(await page.screenshot());
  };

  for (const { photo, ...item } of SHELF) {
    await startItem(app, item);
    if (photo) await attachPhoto(app, photo);
    await save(app);
  }
  await addProject(app, 'Garden bench', 'Active');
  for (const [item, quantity] of Object.entries(NEEDS)) await addMaterial(app, item, quantity);

  await openList(app, 'Inventory');
  await shoot();
  await app.card('Pine board 1x4 910').click();
  await shoot();
  await openList(app, 'Shopping');
  await app.checkbox(/^Bought Pine/).click();
  await shoot();
  await app.press(/^View photo of Wood screw/);
  await expect(app.text('2 of 3')).toBeVisible();
  await shoot();

  const phones = shots.map(
    (shot) => `<img style="border-radius:24px" src="data:image/png;base64,${shot.toString('base64')}">`,
  );
  await page.setContent(
    `<main style="display:inline-flex;gap:20px;padding:20px;background:#E5E5E5">${phones.join('')}</main>`,
  );
  await page.locator('main').screenshot({ path: 'docs/screens.png' });
});
