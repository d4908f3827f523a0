import { editItem } from '@/domain/inventory/items';
import { adjustStock } from '@/domain/inventory/stock';
import { setRequired } from '@/domain/projects/materials';
import { deleteProject } from '@/domain/projects/projects';
import { dismissStranded, restock, undoRestock } from '@/domain/shopping/restock';
import { adjustBought, setTicked } from '@/domain/shopping/ticks';
import { selectLine, selectStranded } from '@/redux/selectors/shopping';
import { startNeeding, startNeedingTwo } from './support/scenes';
import { startOn } from './support/testApp';
import type { TestApp } from './support/testApp';

/** 2 in stock, 5 needed by a Planning project, and the missing 3 ticked. */
async function startTicked() {
  const app = await startNeeding('5', { quantity: '2', unitPrice: '10' }, { status: 'planning' });
  await app.do(setTicked('item', true));
  return app;
}

describe('a tick', () => {
  it('starts as the quantity to buy, and outlives a restart', async () => {
    const app = await startTicked();

    expect((await startOn(app.device)).ticked).toEqual({ item: '3' });
  });

  it('comes with a changed bought quantity, which the line shows and prices', async () => {
    const app = await startNeeding('37', { quantity: '0', unitPrice: '0.07' });
    await app.do(adjustBought('item', 'set', '100'));
    await app.do(setTicked('item', true));

    expect(app.ticked).toEqual({ item: '100' });
    expect(selectLine(app.state, 'item')).toMatchObject({ shortfall: '37', quantity: '100', cost: '7' });
  });

  it('forgets that quantity when it is unticked', async () => {
    const app = await startTicked();
    await app.do(adjustBought('item', 'add', '1'));
    await app.do(setTicked('item', false));

    expect([app.ticked, app.toBuy]).toEqual([{}, { item: '3' }]);
  });

  it('goes when none is bought', async () => {
    const app = await startTicked();
    await app.do(adjustBought('item', 'take', '4'));

    expect(app.ticked).toEqual({});
  });

  it('is left alone by a later change to the need', async () => {
    const app = await startTicked();
    await app.do(setRequired('project/item', '9'));

    expect(selectLine(app.state, 'item')).toMatchObject({ shortfall: '7', quantity: '3' });
  });

  it('needs a line', async () => {
    const app = await startNeeding('2', { quantity: '2' });

    expect(await app.refusalOf(setTicked('item', true))).toEqual({ kind: 'not-on-list' });
  });
});

describe('"Add bought to inventory"', () => {
  it('raises the stock of ticked lines only, and clears their ticks', async () => {
    const app = await startNeedingTwo({ quantity: '2' }, { quantity: '1' });
    await app.do(adjustBought('item', 'set', '100'));
    await app.do(restock('listed'));

    expect([app.stock(), app.ticked, app.toBuy]).toEqual(['102', {}, { glue: '4' }]);
  });

  it('leaves a line that was bought short, unticked, with the rest', async () => {
    const app = await startTicked();
    await app.do(adjustBought('item', 'set', '1'));
    await app.do(restock('listed'));

    expect([app.stock(), app.ticked, app.toBuy]).toEqual(['3', {}, { item: '2' }]);
  });

  it('acts once on a double tap', async () => {
    const app = await startTicked();
    const receipts = await Promise.all([app.do(restock('listed')), app.do(restock('listed'))]);

    expect(app.stock()).toBe('5');
    expect(receipts).toMatchObject([[{ quantity: '3' }], []]);
  });
});

describe('Undo', () => {
  it('takes off what was added, and no more, and puts the tick back', async () => {
    const app = await startTicked();
    const receipt = await app.do(restock('listed'));
    await app.do(adjustStock('item', 'add', '1'));
    await app.do(undoRestock(receipt));

    expect([app.stock(), app.ticked]).toEqual(['3', { item: '3' }]);
  });

  it('keeps a purchase that was ticked since', async () => {
    const app = await startTicked();
    await app.do(adjustBought('item', 'set', '1'));
    const receipt = await app.do(restock('listed'));
    await app.do(setTicked('item', true));
    await app.do(undoRestock(receipt));

    expect([app.stock(), app.ticked]).toEqual(['2', { item: '3' }]);
  });

  it('is refused whole if one item now has less than was added', async () => {
    const app = await startNeedingTwo({ quantity: '2' }, { quantity: '2' });
    for (const itemId of ['item', 'glue']) await app.do(setTicked(itemId, true));
    const receipt = await app.do(restock('listed'));
    await app.do(adjustStock('glue', 'set', '2.999'));

    expect(await app.refusalOf(undoRestock(receipt))).toMatchObject({
      kind: 'already-used',
      item: { id: 'glue' },
    });
  });
});

describe('a purchase is neither lost nor counted twice', () => {
  it.each([
    ['+', adjustStock('item', 'add', '1')],
    ['the editor', editItem('item', { quantity: '5' })],
  ])('when %s raises the stock until it is no longer short', async (_, lastRaise) => {
    const app = await startTicked();
    await app.do(adjustStock('item', 'set', '4'));
    expect(app.ticked).toEqual({ item: '3' });

    await app.do(lastRaise);
    expect(app.ticked).toEqual({});
  });

  it('when the stock is raised by hand while its Planning project is hidden', async () => {
    const app = await startTicked();
    await app.includePlanning(false);
    await app.do(adjustStock('item', 'add', '3'));

    expect([app.stock(), app.ticked]).toEqual(['5', {}]);
  });

  describe.each<[string, (app: TestApp) => Promise<unknown>]>([
    ['a smaller need', (app) => app.do(setRequired('project/item', '2'))],
    ['a deleted project', (app) => app.do(deleteProject('project'))],
    ['the Planning switch', (app) => app.includePlanning(false)],
  ])('when %s takes its line off the list', (_, leaveList) => {
    let app: TestApp;

    beforeEach(async () => {
      app = await startTicked();
      await leaveList(app);
    });

    it('stays on offer, untouched by restocking the list and by +', async () => {
      await app.do(restock('listed'));
      await app.do(adjustStock('item', 'add', '1'));

      expect(selectStranded(app.state)).toMatchObject([{ item: { quantity: '3' }, quantity: '3' }]);
    });

    it('can be added', async () => {
      await app.do(restock('stranded'));

      expect([app.stock(), app.ticked]).toEqual(['5', {}]);
    });

    it('can be dismissed', async () => {
      await app.do(dismissStranded());

      expect([app.stock(), app.ticked]).toEqual(['2', {}]);
    });
  });

  it('when stranded ticks are dismissed beside it', async () => {
    const app = await startTicked();
    await app.do(dismissStranded());

    expect(app.ticked).toEqual({ item: '3' });
  });

  it('when its project is completed, which first takes it in', async () => {
    const app = await startTicked();
    const takenIn = await app.do(app.completing('project', '4'));

    expect(takenIn).toMatchObject([{ item: { id: 'item' }, quantity: '3' }]);
    expect([app.stock(), app.ticked]).toEqual(['1', {}]);
  });
});
