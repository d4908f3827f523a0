import DecimalJs from 'decimal.js';
import type { DecimalText } from '../records';

// The default precision of 20 digits is too short for the largest totals.
export const Decimal = DecimalJs.clone({ precision: 40, rounding: DecimalJs.ROUND_HALF_UP });

export const ZERO: DecimalText = '0';
export const ONE: DecimalText = '1';

export function plus(a: DecimalText, b: DecimalText): DecimalText {
  return new Decimal(a).plus(b).toFixed();
}

export function times(a: DecimalText, b: DecimalText): DecimalText {
  return new Decimal(a).times(b).toFixed();
}

export function sum(values: readonly DecimalText[]): DecimalText {
  return values.reduce((total, value) => total.plus(value), new Decimal(0)).toFixed();
}

/** `a − b`, stopping at 0: nothing in this app is negative. */
export function excess(a: DecimalText, b: DecimalText): DecimalText {
  return exceeds(a, b) ? new Decimal(a).minus(b).toFixed() : ZERO;
}

export function lesser(a: DecimalText, b: DecimalText): DecimalText {
  return exceeds(a, b) ? b : a;
}

/** Canonical values with equally long whole parts order as text, so nothing has to be parsed. */
export function exceeds(a: DecimalText, b: DecimalText): boolean {
  const longerBy = wholeDigits(a) - wholeDigits(b);
  return longerBy === 0 ? a > b : longerBy > 0;
}

function wholeDigits(value: DecimalText): number {
  const dot = value.indexOf('.');
  return dot < 0 ? value.length : dot;
}
