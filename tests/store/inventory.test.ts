import {
  addItem,
  addItemUnlessTwin,
  addToTwin,
  deleteItem,
  editItem,
  projectsNeeding,
} from '@/domain/inventory/items';
import { adjustStock } from '@/domain/inventory/stock';
import { setTicked } from '@/domain/shopping/ticks';
import { selectOtherSizes, selectShelf } from '@/redux/selectors/inventory';
import { selectSummary } from '@/redux/selectors/projects';
import { filtered } from '@/redux/slices/filters';
import { changeSettings } from '@/redux/writes';
import { anItem } from '../support/rows';
import { itemFields, startCompeting, startNeeding } from './support/scenes';
import { startWith } from './support/testApp';

describe('− and +', () => {
  it('counts every tap, however fast', async () => {
    const app = await startWith({ items: [anItem({ quantity: '0.1' })] });
    await Promise.all(Array.from({ length: 20 }, () => app.do(adjustStock('item', 'add', '1'))));

    expect(app.stock()).toBe('20.1');
  });

  it.each(['0.5', '0'])('stops at 0 from %s', async (quantity) => {
    const app = await startWith({ items: [anItem({ quantity })] });
    await app.do(adjustStock('item', 'take', '1'));

    expect(app.stock()).toBe('0');
  });
});

describe('an item entered twice', () => {
  const STUD = anItem({ name: 'Stud', size: '2x4', unitPrice: '3.5' });
  const again = itemFields({ name: 'STUD', size: '2 × 4', quantity: '1.5' });

  it('is caught, whatever its case, spacing and times sign', async () => {
    const app = await startWith({ items: [STUD] });

    expect(await app.refusalOf(addItemUnlessTwin(again))).toEqual({ kind: 'twin', twin: STUD });
  });

  it('is another item in another size', async () => {
    const app = await startWith({ items: [STUD] });
    const wider = await app.do(addItemUnlessTwin({ ...again, size: '2x6' }));

    expect(selectOtherSizes(app.state, STUD.id)).toEqual([wider]);
  });

  it('can be kept as a second record', async () => {
    const app = await startWith({ items: [STUD] });
    const second = await app.do(addItem(again));

    expect([...app.records.items.values()]).toEqual([STUD, second]);
  });

  it('can be added to the first, which takes only the fields that it lacks', async () => {
    const app = await startWith({ items: [STUD] });
    await app.do(addToTwin(STUD.id, { ...again, category: 'other', unitPrice: '9', notes: 'Dry' }));

    expect([...app.records.items.values()]).toEqual([
      { ...STUD, quantity: '3.5', notes: 'Dry', updatedAt: expect.any(String) },
    ]);
  });

  it('cannot be added to one in another unit', async () => {
    const app = await startWith({ items: [STUD] });

    expect(await app.refusalOf(addToTwin(STUD.id, { ...again, unit: 'm' }))).toMatchObject({
      kind: 'other-unit',
    });
  });

  it('is matched with the one in its own unit, if there are several', async () => {
    const app = await startWith({ items: [{ ...STUD, id: 'by-length', unit: 'm' }, STUD] });

    expect(await app.refusalOf(addItemUnlessTwin(again))).toMatchObject({ twin: STUD });
  });
});

describe('editing', () => {
  it('leaves a quantity that was changed elsewhere meanwhile', async () => {
    const app = await startWith({ items: [anItem({ quantity: '2' })] });
    await app.do(adjustStock('item', 'add', '1'));

    expect(await app.do(editItem('item', { name: 'Oak' }))).toMatchObject({ name: 'Oak', quantity: '3' });
  });

  it('changes nothing when nothing was changed', async () => {
    const app = await startWith({ items: [anItem()] });
    await app.do(editItem('item', {}));

    expect(app.records.items.get('item')).toEqual(anItem());
  });

  it('does not bring back an item that was deleted meanwhile', async () => {
    const app = await startWith({ items: [anItem()] });
    await app.do(deleteItem('item'));

    expect(await app.refusalOf(editItem('item', { name: 'Oak' }))).toEqual({ kind: 'gone' });
  });

  it('takes any unit, converts no quantity, and is not touched by the units list', async () => {
    const app = await startNeeding('5', { quantity: '2' });
    await app.do(editItem('item', { unit: 'bundle' }));
    await app.dispatch(changeSettings(() => ({ units: [] })));

    expect(app.records.items.get('item')?.unit).toBe('bundle');
    expect(app.toBuy).toEqual({ item: '3' });
  });
});

describe('deleting an item', () => {
  it('is blocked by Active projects, which are all named', async () => {
    const app = await startCompeting('1', {});

    expect(await app.refusalOf(deleteItem('item'))).toMatchObject({
      kind: 'needed-by-active',
      projects: [{ id: 'a' }, { id: 'b' }],
    });
  });

  it('takes its tick and the rows of Planning projects along, also of hidden ones', async () => {
    const app = await startNeeding('5', {}, { status: 'planning' });
    await app.do(setTicked('item', true));
    await app.includePlanning(false);
    expect(projectsNeeding('item', app.records, 'planning')).toMatchObject([{ id: 'project' }]);
    await app.do(deleteItem('item'));

    const { items, requirements, ticks, projects } = app.records;
    expect([items.size, requirements.size, ticks.size, projects.size]).toEqual([0, 0, 0, 1]);
  });

  it('leaves a completed project its line and its total', async () => {
    const app = await startNeeding('4', { name: 'Board', size: '910 mm', quantity: '4', unitPrice: '480' });
    await app.do(app.completing('project'));
    await app.do(deleteItem('item'));

    expect(selectSummary(app.state, 'project')).toMatchObject([
      { itemId: null, name: 'Board', size: '910 mm', used: '4', cost: '1920' },
    ]);
    expect(app.records.projects.get('project')?.totalCost).toBe('1920');
  });
});

describe('the shelf', () => {
  const BOLTS = ['M10', 'M4', 'M6'].map((id) => anItem({ id, name: `Bolt ${id}`, category: 'fasteners' }));

  it('stays in order when an item is renamed, and can put the last changed first', async () => {
    const app = await startWith({ items: BOLTS });
    const order = () => selectShelf(app.state).matches.map(({ name }) => name);
    expect(order()).toEqual(['Bolt M4', 'Bolt M6', 'Bolt M10']);

    await app.do(editItem('M4', { name: 'Bolt M8' }));
    expect(order()).toEqual(['Bolt M6', 'Bolt M8', 'Bolt M10']);

    await app.dispatch(changeSettings(() => ({ itemOrder: 'recent' })));
    expect(order()).toEqual(['Bolt M8', 'Bolt M6', 'Bolt M10']);
  });

  it('counts the matches that the category filter hides', async () => {
    const app = await startWith({ items: BOLTS });
    app.dispatch(filtered({ query: 'm6', category: 'paint' }));

    expect(selectShelf(app.state)).toEqual({ matches: [], close: [], hidden: 1 });
  });
});
