import { aProgressPhoto, aProject, aStep } from '../support/rows';
import { openChooser, save, takePhoto } from './support/actions';
import { expect, test } from './support/app';
import { namesFromTop, photoFiles, sheetButton, startInProject } from './support/places';

const photoOf = (caption: string, takenAt: string) =>
  aProgressPhoto({ id: caption, caption, takenAt, photoPath: `${caption}.jpg` });

const BUILD = {
  projects: [aProject({ targetPhotoPath: 'target.jpg' })],
  steps: [aStep({ doneAt: '2027-05-01T12:00:00.000Z' }), aStep({ id: 'sand', position: 1, text: 'Sand' })],
  progressPhotos: [
    photoOf('Frame', '2027-05-01T14:50:00.000Z'),
    photoOf('Boards', '2027-05-01T15:10:00.000Z'),
  ],
};

test.describe('in Tokyo', () => {
  test.use({ device: { timezoneId: 'Asia/Tokyo' } });

  test('photos on either side of midnight fall under their local days, newest first', async ({ app }) => {
    await startInProject(app, BUILD, 'Photos');
    await expect
      .poll(() => namesFromTop(app.role('heading', /2027/).or(app.button(/^View photo/))))
      .toEqual(['2 May 2027', 'View photo: Boards, 00:10', '1 May 2027', 'View photo: Frame, 23:50']);
  });
});

test('a photo opens in the zoom view, which pages along the timeline', async ({ app }) => {
  await startInProject(app, BUILD, 'Photos');
  await app.press('View photo: Frame, 14:50');
  await expect(app.role('img', 'Frame')).toBeInViewport();
  await expect(app.text('2 of 2')).toBeVisible();
  await app.press('Previous');
  await expect(app.role('img', 'Boards')).toBeInViewport();
  await app.page.keyboard.press('Escape');
  await expect(app.button('Add photo')).toBeVisible();
});

test('a caption is edited, and a deleted photo takes its files along', async ({ app }) => {
  await startInProject(app, BUILD, 'Photos');
  await app.press('Edit photo: Frame');
  await app.field('Caption').fill('Frame, glued');
  await save(app);

  await app.press('Edit photo: Boards');
  await sheetButton(app, 'Delete').click();
  await app.role('dialog', 'Delete this photo?').getByRole('button', { name: 'Delete' }).click();
  await expect(app.button(/^View photo/)).toHaveAccessibleName('View photo: Frame, glued, 14:50');
  await expect
    .poll(() => photoFiles(app))
    .toEqual(['Frame.jpg', 'target.jpg', 'thumbnail-Frame.jpg', 'thumbnail-target.jpg']);
});

test('a caption without a photo is refused, and stays as typed', async ({ app }) => {
  await startInProject(app, { projects: [aProject()] }, 'Photos');
  await app.press('Add photo');
  await app.field('Caption').fill('First cut');
  await app.press('Save');
  await expect(app.role('alert')).toHaveText('Take or choose a photo first');
  await expect(app.field('Caption')).toHaveValue('First cut');
});

test('the overview has the target beside the latest photo, and the percent', async ({ app }) => {
  await startInProject(app, BUILD, 'Overview');
  await expect(app.text('50%')).toBeVisible();
  const target = await app.button('View target photo').boundingBox();
  const latest = await app.button('View latest photo').boundingBox();
  expect(latest.y).toBe(target.y);
  expect(latest.x).toBeGreaterThan(target.x + target.width);

  await app.press('View latest photo');
  await expect(app.role('img', 'Boards')).toBeVisible();
});

test('a caption survives a restart while the picker is open', async ({ app }) => {
  await startInProject(app, BUILD, 'Photos');
  await app.press('Add photo');
  await app.field('Caption').fill('First coat');
  await openChooser(app);
  await app.restart();

  await expect(app.field('Caption')).toHaveValue('First coat');
  await takePhoto(app);
  await save(app);
  await expect(app.card('View photo: First coat')).toBeVisible();
});
