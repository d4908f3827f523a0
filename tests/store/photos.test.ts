import { addItem, deleteItem, editItem } from '@/domain/inventory/items';
import { deleteProject, editProject } from '@/domain/projects/projects';
import { addProgressPhoto } from '@/domain/projects/timeline';
import { createMemoryPhotoStore } from '@/lib/memory/memoryPhotoStore';
import type { MemoryPhotoStore } from '@/lib/memory/memoryPhotoStore';
import { start } from '@/redux/lifecycle';
import { holdPhoto, releasePhotos, savePhoto } from '@/redux/photos';
import { selectTimeline } from '@/redux/selectors/projects';
import { keepDraft } from '@/redux/writes';
import { anItem, aProject } from '../support/rows';
import { aDevice, holding } from './support/device';
import { itemFields } from './support/scenes';
import { startOn, TestApp } from './support/testApp';
import { DRAFT } from './support/workshop';

let photos: MemoryPhotoStore;
let itemPhoto: string;
let app: TestApp;

const replacePhoto = () => app.attemptWithPhoto((photoPath) => editItem('item', { photoPath }));

beforeEach(async () => {
  photos = createMemoryPhotoStore();
  itemPhoto = await photos.save('camera://shot');
  const rows = { items: [anItem({ photoPath: itemPhoto })], projects: [aProject()] };
  app = await startOn(await holding(rows, aDevice({ photos })));
});

describe('no file outlives its record', () => {
  it('when the photo is replaced', async () => {
    await replacePhoto();

    expect(await photos.exists(itemPhoto)).toBe(false);
    expect(await photos.list()).toEqual([app.records.items.get('item')?.photoPath]);
  });

  it('when the photo is removed', async () => {
    await app.do(editItem('item', { photoPath: null }));

    expect(await photos.list()).toEqual([]);
  });

  it('when an editor is cancelled, which leaves the record’s own photo', async () => {
    const unsaved = await photos.save('camera://shot');
    await app.dispatch(releasePhotos([itemPhoto, unsaved]));

    expect(await photos.list()).toEqual([itemPhoto]);
  });

  it('when the last of two items that share it is deleted', async () => {
    const duplicate = await app.do(addItem(itemFields({ photoPath: itemPhoto })));
    await app.do(deleteItem('item'));
    expect(await photos.list()).toEqual([itemPhoto]);

    await app.do(deleteItem(duplicate.id));
    expect(await photos.list()).toEqual([]);
  });

  it('when a form that shared it with a deleted item lets go, and not before', async () => {
    const letGo = app.dispatch(holdPhoto(itemPhoto));
    await app.do(deleteItem('item'));
    expect(await photos.list()).toEqual([itemPhoto]);

    await letGo();
    expect(await photos.list()).toEqual([]);
  });

  it('when a project with a target photo and a timeline is deleted', async () => {
    await app.attemptWithPhoto((targetPhotoPath) => editProject('project', { targetPhotoPath }));
    await app.attemptWithPhoto((path) => addProgressPhoto('project', path, null));
    expect(await photos.list()).toHaveLength(3);

    await app.do(deleteProject('project'));
    expect(await photos.list()).toEqual([itemPhoto]);
  });
});

describe('the sweep at start', () => {
  it('spares the photo of a draft, which is handed over once', async () => {
    const draft = { ...DRAFT, photoPath: await photos.save('camera://shot') };
    await app.dispatch(keepDraft(draft));

    expect((await startOn(app.device)).state.session).toEqual({ phase: 'ready', draft });
    expect(await photos.list()).toEqual([itemPhoto, draft.photoPath]);

    expect((await startOn(app.device)).state.session).toEqual({ phase: 'ready', draft: null });
    expect(await photos.list()).toEqual([itemPhoto]);
  });

  it('spares a photo that is taken while the app is starting', async () => {
    const starting = new TestApp(app.device);
    await Promise.all([starting.dispatch(start()), starting.dispatch(savePhoto('camera://shot'))]);

    expect(await photos.list()).toHaveLength(2);
  });
});

describe('when storage is full', () => {
  beforeEach(() => photos.failWith('full'));

  it('a failed replacement says why and keeps the old photo', async () => {
    expect(await replacePhoto()).toEqual({ ok: false, fault: 'full' });
    expect(app.records.items.get('item')?.photoPath).toBe(itemPhoto);
    expect(await photos.list()).toEqual([itemPhoto]);
  });

  it('a progress photo is kept with its caption and no path', async () => {
    await app.do(addProgressPhoto('project', null, 'Glued up'));

    expect(selectTimeline((await startOn(app.device)).state, 'project')).toMatchObject([
      { photoPath: null, caption: 'Glued up' },
    ]);
  });
});
