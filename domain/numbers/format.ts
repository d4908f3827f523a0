import type { DecimalText } from '../records';
import { Decimal } from './decimal';
import type { DecimalMark } from './read';

export interface NumberMarks {
  readonly decimal: DecimalMark;
  readonly group: string;
}

const BETWEEN_THOUSANDS = /\B(?=(?:\d{3})+$)/g;
const ENDS_IN_CURRENCY_SIGN = /\p{Sc}$/u;
// Chinese, Japanese and Korean put no space between an amount and its currency.
const EAST_ASIAN = /^[\u3040-\u9fff\uac00-\ud7a3]/;
const NO_BREAK_SPACE = '\u00a0';
const PLAIN_NUMBER: Record<DecimalMark, RegExp> = { '.': /^\d*(?:\.\d*)?$/, ',': /^\d*(?:,\d*)?$/ };

export function formatQuantity(value: DecimalText, marks: NumberMarks): string {
  const [whole = '', decimals] = value.split('.');
  const grouped = whole.replace(BETWEEN_THOUSANDS, marks.group);
  return decimals ? grouped + marks.decimal + decimals : grouped;
}

export function formatMoney(value: DecimalText, marks: NumberMarks, currencySymbol: string): string {
  const amount = formatQuantity(new Decimal(value).toFixed(2).replace(/\.00$/, ''), marks);
  if (currencySymbol === '') return amount;
  if (ENDS_IN_CURRENCY_SIGN.test(currencySymbol)) return currencySymbol + amount;
  return amount + (EAST_ASIAN.test(currencySymbol) ? '' : NO_BREAK_SPACE) + currencySymbol;
}

/** Ungrouped, so that reading it back gives the same value. */
export function formatForEditing(value: DecimalText, marks: NumberMarks): string {
  return value.replace('.', marks.decimal);
}

/** What to show after "Reads as", or null where the text is plainly its value already. */
export function readsAs(text: string, value: DecimalText, marks: NumberMarks): string | null {
  return PLAIN_NUMBER[marks.decimal].test(text.trim()) ? null : formatForEditing(value, marks);
}
