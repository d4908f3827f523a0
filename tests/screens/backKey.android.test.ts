import { BackHandler } from 'react-native';
import { launch } from './support/app';
import { pressAndroidBack } from './support/phone';
import { box, button, expectNoText, expectText, fill, heading, openTab, tap } from './support/user';
import { BOARD, threeToBuy } from './support/workshop';

test.each([
  ['a sheet', 'Adjust quantity'],
  ['the zoom view', 'View photo'],
])('back closes %s and leaves the screen under it', async (_, opener) => {
  await launch(threeToBuy);
  await tap(/^Pine board/, opener);
  await pressAndroidBack();
  expect(button('Duplicate')).toBeOnTheScreen();
});

test('back closes the camera and keeps the form', async () => {
  await launch();
  await tap('Add item');
  await fill({ Name: 'Hinge' });
  await tap('Take photo');
  await pressAndroidBack();
  expect(box('Name')).toHaveDisplayValue('Hinge');
});

test('back closes the camera, then the viewer', async () => {
  await launch(threeToBuy);
  await openTab('Shopping');
  await tap(`View photo of ${BOARD}`, 'Take photo');
  await pressAndroidBack();
  expectText('1 of 3');

  await pressAndroidBack();
  expect(heading('Shopping')).toBeOnTheScreen();
});

test('back asks on a changed form, and a second back only closes the question', async () => {
  await launch();
  await tap('Add item');
  await fill({ Name: 'Hinge' });
  await pressAndroidBack();
  expectText('Discard your changes?');

  await pressAndroidBack();
  expectNoText('Discard your changes?');
  expect(box('Name')).toHaveDisplayValue('Hinge');
});

test('back leaves the app from the first list only', async () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  await launch();
  await openTab('Settings');
  await pressAndroidBack();
  expect(exitApp).not.toHaveBeenCalled();

  await pressAndroidBack();
  expect(exitApp).toHaveBeenCalledTimes(1);
});
