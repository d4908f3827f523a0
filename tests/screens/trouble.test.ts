import * as stockCard from '@/components/cards/StockCard';
import { StorageError } from '@/lib/ports';
import { install } from './support/app';
import { button, expectText, tap } from './support/user';
import { threeToBuy } from './support/workshop';

test('data from a newer release gets its own screen, and keeps its photos', async () => {
  const app = await install(threeToBuy);
  await app.database.execAsync('PRAGMA user_version = 999');
  await app.open();

  expectText('Your data is from a newer release');
  expect(await app.photos.list()).toHaveLength(2);
});

test.each([
  ['damaged', 'Your data is damaged'],
  ['full', 'There is not enough space'],
  ['failed', 'Your data could not be opened'],
] as const)(
  'a start that ends in “%s” lifts the splash, says so and can be tried again',
  async (fault, title) => {
    const app = await install(threeToBuy);
    jest.spyOn(app.repository, 'load').mockRejectedValueOnce(new StorageError(fault));
    await app.open();
    expectText(title);
    expect(app.onShown).toHaveBeenCalled();

    await tap('Try again');
    expect(button(/^Pine board/)).toBeOnTheScreen();
  },
);

test('the splash stays while the data loads', async () => {
  const app = await install();
  jest.spyOn(app.repository, 'load').mockReturnValueOnce(new Promise(() => {}));
  await app.open();
  expect(app.onShown).not.toHaveBeenCalled();
});

test('a screen that crashes gives way to an explanation, and can be tried again', async () => {
  const crash = new Error('A card could not be drawn');
  const card = jest.spyOn(stockCard, 'StockCard').mockImplementation(() => {
    throw crash;
  });
  const report = jest.spyOn(console, 'error').mockImplementation(() => {});
  await (await install(threeToBuy)).open();
  expectText('Something went wrong');
  expect(report.mock.calls.flat()).toContain(crash);

  card.mockRestore();
  report.mockRestore();
  await tap('Try again');
  expect(button(/^Pine board/)).toBeOnTheScreen();
});
