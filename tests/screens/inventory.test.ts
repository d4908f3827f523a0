import { screen } from '@testing-library/react-native';
import { anItem, aTick } from '../support/rows';
import { launch } from './support/app';
import { hapticCount } from './support/phone';
import { box, expectAlert, expectText, fill, namesOf, radio, tap, tapFast } from './support/user';
import { BOARD, board, threeToBuy } from './support/workshop';

const cards = () => namesOf('button', /, \d/).map((name) => name.split(',')[0]);

describe('finding an item', () => {
  test('search reads a size however it was written', async () => {
    const screw = (size: string) => anItem({ id: size, name: 'Screw', size });
    await launch({ items: [screw('#8 × 1¼″'), screw('#8 x 2"'), board] });
    await fill({ Search: '8 x 1 1/4' });
    expect(cards()).toEqual(['Screw #8 × 1¼″']);
  });

  test('says when the category filter hides the matches', async () => {
    await launch(threeToBuy);
    await fill({ Search: 'pine' });
    await tap('Paint');
    expectText('The category filter is hiding 1 match.');

    await tap('Show every category');
    expect(cards()).toEqual([BOARD]);
  });

  test('offers to add what it cannot find', async () => {
    await launch(threeToBuy);
    await fill({ Search: 'Hinge' });
    await tap('Add “Hinge”');
    expect(box('Name')).toHaveDisplayValue('Hinge');
  });
});

describe('changing the stock', () => {
  test('twenty fast taps on + add twenty, each with a haptic', async () => {
    const app = await launch({ items: [board] });
    await tap(/^Pine board/);
    await tapFast('Increase quantity', 20);

    expect(screen.getByText('In stock').parent).toHaveTextContent(/^In stock\W*22 pcs/);
    expect(await app.stock()).toEqual(['22']);
    expect(hapticCount()).toBe(20);
  });

  test('− stops at 0', async () => {
    const app = await launch({ items: [{ ...board, quantity: '0.5' }] });
    await tap(/^Pine board/, 'Decrease quantity', 'Decrease quantity');
    expect(await app.stock()).toEqual(['0']);
  });

  test('the sheet shows the result first, and never takes off more than there is', async () => {
    const app = await launch({ items: [board] });
    await tap(/^Pine board/, 'Adjust quantity');
    await tap(radio('Take off'));
    await fill({ Amount: '3' });
    await tap('Save');
    expectAlert('Too large: the most is 2');

    await fill({ Amount: '1/2' });
    expectText('1.5 pcs');
    await tapFast('Save');
    expect(await app.stock()).toEqual(['1.5']);
  });
});

test('deleting an item asks first, and takes its photo with it', async () => {
  const app = await launch({ items: [{ ...board, photoPath: 'photo-1.jpg' }] });
  await tap(/^Pine board/, 'Delete', 'Cancel');
  expect(await app.stored('items')).toHaveLength(1);

  await tap('Delete', 'Delete');
  expectText('No materials yet');
  expect(await app.photos.list()).toEqual([]);
});

test.each([
  ['is short', threeToBuy.requirements, /Raising the stock until nothing is short clears the tick/],
  ['is no longer short', [], /add or dismiss it in Shopping/],
])('a ticked item that %s says what becomes of its tick', async (_, requirements, hint) => {
  await launch({ ...threeToBuy, requirements, ticks: [aTick()] });
  await tap(/^Pine board/);
  expectText(hint);
});
