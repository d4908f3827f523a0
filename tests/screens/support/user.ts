import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { settle, UPRIGHT } from './phone';

type Name = string | RegExp;
type Control = ReturnType<typeof screen.getByRole>;

const user = userEvent.setup({ advanceTimers: (time) => act(() => jest.advanceTimersByTime(time)) });

const byRole = (role: string) => (name: Name) => screen.getByRole(role, { name });
export const button = byRole('button');
export const checkbox = byRole('checkbox');
export const radio = byRole('radio');
export const toggle = byRole('switch');
export const tab = byRole('tab');
export const heading = byRole('heading');
export const box = (name: Name) => screen.getByLabelText(name);

/** The names of the controls within reach, from top to bottom. */
export function namesOf(role: string, name: Name = /./): string[] {
  return screen
    .queryAllByRole(role, { name })
    .sort((one, other) => rowIndexOf(one) - rowIndexOf(other))
    .map((control) => control.props.accessibilityLabel);
}

/** A list recycles its rows, so their order in the tree is not the one on screen. */
function rowIndexOf(view: Control | null): number {
  return view === null ? 0 : (view.props.index ?? rowIndexOf(view.parent));
}

/** A name stands for the button of that name. */
const controlOf = (target: Name | Control) =>
  typeof target === 'string' || target instanceof RegExp ? button(target) : target;

export async function tap(...targets: (Name | Control)[]) {
  for (const target of targets) {
    await user.press(controlOf(target));
    await settle();
  }
}

/** Every tap lands before the first one's write is done, and before the screen is drawn again. */
export async function tapFast(target: Name | Control, times = 2) {
  const control = controlOf(target);
  await act(() => {
    for (let count = 0; count < times; count++) control.props.onClick({ nativeEvent: {} });
  });
  await settle();
}

export const openTab = (name: string) => tap(tab(name));

/** Replaces the text in each named box, and leaves the box. */
export async function fill(texts: Record<string, string>) {
  for (const [name, text] of Object.entries(texts)) await user.paste(box(name), text);
  await settle();
}

/** Replaces the text in a box, and keeps the cursor there. */
export const typeInto = (name: Name, text: string) => fireEvent.changeText(box(name), text);

export async function pressEnter(name: Name) {
  await fireEvent(box(name), 'submitEditing');
  await settle();
}

export const takePhoto = () => tap('Take photo', 'Shutter', 'Use photo');

/** The addresses of the images in sight: `photo` in lists and forms, `full-photo` in a viewer. */
export function shownPhotos(kind: 'photo' | 'full-photo' = 'photo'): string[] {
  return screen.queryAllByTestId(kind).map((image) => image.props.source[0].uri);
}

/** Nothing is laid out in Jest, so a view that waits for its size has to be told. */
export async function layOut(view: Control, height: number) {
  await fireEvent(view, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width: UPRIGHT.width, height } } });
  await settle();
}

export const layOutViewer = () => layOut(screen.getByTestId('zoom-stage'), 400);

export function expectText(...texts: Name[]) {
  for (const text of texts) expect(screen.getByText(text)).toBeOnTheScreen();
}

export function expectNoText(text: Name) {
  expect(screen.queryByText(text)).not.toBeOnTheScreen();
}

export function expectAlert(message: Name) {
  expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();
}

export async function openProject(segment?: string) {
  await openTab('Projects');
  await tap(/^Shelf/);
  if (segment) await openTab(segment);
}
