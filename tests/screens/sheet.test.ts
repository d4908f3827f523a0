import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { launch } from './support/app';
import { ON_ITS_SIDE, resizeTo, settle, UPRIGHT } from './support/phone';
import { layOut, openTab, tap } from './support/user';
import { shortOfBoards } from './support/workshop';

const GRIP_HEIGHT = 24;
const CONTENT_HEIGHT = 450;

/** Reports what a phone would measure, and gives the distance from the window's top to the sheet's. */
async function layOutSheet() {
  const around = [];
  for (let view = screen.getByLabelText(/910 mm$/).parent; view; view = view.parent) around.push(view);
  const scroller = around.find((view) => view.props.onContentSizeChange);
  const frame = around.findLast((view) => view.props.onLayout && view.props.pointerEvents === 'box-none');
  const [body] = frame.children;
  const { top } = StyleSheet.flatten(frame.props.style);

  await layOut(frame, Dimensions.get('window').height - top);
  await layOut(body.children.at(-1), GRIP_HEIGHT);
  await fireEvent(scroller, 'contentSizeChange', UPRIGHT.width, CONTENT_HEIGHT);
  await settle(1000);
  return top + getAnimatedStyle(body).transform[0].translateY;
}

test('a sheet is as tall as its content, and moves up when there is less room than that', async () => {
  await launch(shortOfBoards);
  await openTab('Shopping');
  await tap(/^Pine board/);
  expect(await layOutSheet()).toBe(UPRIGHT.height - CONTENT_HEIGHT - GRIP_HEIGHT);

  await resizeTo(ON_ITS_SIDE);
  expect(await layOutSheet()).toBeLessThan(GRIP_HEIGHT);
});
