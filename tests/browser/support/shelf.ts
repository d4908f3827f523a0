import { expect } from './app';
import type { App } from './app';
import { figure, namesFromTop } from './places';

export const stockCards = (app: App) => app.button(/, (Lumber|Fasteners|Paint|Tools|Other)(, .+ short)?$/);

/** The quantity between − and + on an item's detail. */
export const stockShown = (app: App) => figure(app, 'In stock').getByText(/\d/);

/** The inventory shows these names and sizes, and these subheadings, and no others. */
export async function expectShelf(app: App, expected: string[]) {
  const rows = stockCards(app).or(app.page.getByRole('heading', { level: 2 }));
  await expect
    .poll(async () => (await namesFromTop(rows)).map((name) => name.split(', ')[0]))
    .toEqual(expected);
}
