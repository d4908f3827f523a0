import { suggestUnits, withUnit } from '@/domain/inventory/units';
import { DEFAULT_SETTINGS } from '@/domain/settings';

const { units } = DEFAULT_SETTINGS;

test('the list starts with ten common units', () => {
  expect(units).toEqual(['pcs', 'box', 'm', 'ft', 'L', 'gal', 'kg', 'lb', 'sheet', 'roll']);
});

test('the suggestions narrow while a unit is typed', () => {
  expect(suggestUnits(units, 'S')).toEqual(['sheet']);
});

test.each(['', 'box', 'tin'])('all are offered for "%s"', (typed) => {
  expect(suggestUnits(units, typed)).toEqual(units);
});

test('a unit joins the list once', () => {
  expect(withUnit(withUnit(['pcs'], 'tin'), 'TIN')).toEqual(['pcs', 'tin']);
});
