import { createMemoryPhotoStore } from '@/lib/memory/memoryPhotoStore';

import { photoStoreContract } from './photoStoreContract';

photoStoreContract(() => {
  const store = createMemoryPhotoStore();
  return {
    store,
    picture: () => 'picture.jpg',
    notAPicture() {
      store.failWith('unreadable');
      return 'notes.txt';
    },
    fillStorage: () => store.failWith('full'),
  };
});

it('saves again once the fault is lifted', async () => {
  const store = createMemoryPhotoStore();
  store.failWith('full');
  store.failWith(null);

  expect(await store.exists(await store.save('picture.jpg'))).toBe(true);
});
