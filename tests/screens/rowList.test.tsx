import { act, render, screen } from '@testing-library/react-native';
import { createRef, startTransition, Suspense, use, useImperativeHandle, useState } from 'react';
import { Text } from 'react-native';
import { RowList } from '@/components/layout/RowList';
import { settle } from './support/phone';

const NEVER = new Promise(() => {});

const rowsUpTo = (count: number) => Array.from({ length: count }, (_, at) => ({ id: `Row ${at + 1}` }));
const shownRows = () => screen.queryAllByText(/^Row/).length;

function Stall() {
  return use(NEVER);
}

function ChangingList({ ref, count }) {
  const [{ rows, stalls }, show] = useState({ rows: rowsUpTo(count), stalls: false });
  useImperativeHandle(ref, () => show);
  return (
    <Suspense>
      <RowList rows={rows} keyOf={(row) => row.id} renderRow={(row) => <Text>{row.id}</Text>} />
      {stalls && <Stall />}
    </Suspense>
  );
}

async function showList(count: number) {
  const show = createRef<(state: object) => void>();
  await render(<ChangingList ref={show} count={count} />);
  await settle();
  return {
    changeTo: (next: number) => act(async () => show.current({ rows: rowsUpTo(next), stalls: false })),
    /** React draws the list with these rows and never commits it, as when a key interrupts a search. */
    beginChangeTo: (next: number) =>
      act(async () => startTransition(() => show.current({ rows: rowsUpTo(next), stalls: true }))),
  };
}

/** What the system calls, some time after a row's size has changed. */
function sizeReporterOf(text: string) {
  const { onLayout } = screen.getByText(text).parent.props;
  return () => act(async () => onLayout({ nativeEvent: { layout: { width: 390, height: 7 } } }));
}

test('a row may report its size after it has left the list', async () => {
  const list = await showList(3);
  const reportSize = sizeReporterOf('Row 3');
  await list.changeTo(1);
  await reportSize();
  expect(shownRows()).toBe(1);
});

test.each([
  [6, 2],
  [2, 6],
  [6, 0],
])('%i rows stay whole while a change to %i is unfinished', async (before, after) => {
  const list = await showList(before);
  await list.beginChangeTo(after);
  await sizeReporterOf('Row 1')();
  expect(shownRows()).toBe(before);

  await list.changeTo(after);
  expect(shownRows()).toBe(after);
});
