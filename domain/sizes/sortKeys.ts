import { CENTIMETRE, FOOT, INCH, METRE, MILLIMETRE, type Label } from './labels';
import { chainsOf, measuresIn, type Measure } from './measures';
import { likeliestReading } from './readings';
import { plainText } from './text';

/** A number of a text, in the small unit of its own system. */
interface Magnitude {
  readonly value: number;
  /** The text since the number before it. */
  readonly lead: string;
}

const KEY_DIGITS = 14;
const KEY_PRECISION = 10_000;
const LARGEST_KEY = 10 ** KEY_DIGITS - 1;
/** The most that the sides of a sheet differ by. Beyond it, "1/2 x 10 ft" is a pipe. */
const SHEET_PROPORTION = 3;
const BETWEEN_FEET_AND_INCHES = /^ ?-? ?$/;

/** The name with its numbers at a fixed width, so that any collator orders them by value. */
export function nameKey(name: string): string {
  const text = likeliestReading(plainText(name));
  const measures = measuresIn(text);
  if (measures.length === 0) return text;
  let key = '';
  for (const { lead, value } of magnitudesOf(text, measures)) key += lead + fixedWidth(value);
  return key + text.slice(measures[measures.length - 1]?.end);
}

/** The size's numbers alone, which order as text. */
export function sizeKey(size: string | null): string {
  const text = likeliestReading(plainText(size ?? ''));
  let key = '';
  for (const { value } of magnitudesOf(text, measuresIn(text))) key += fixedWidth(value);
  return key;
}

function fixedWidth(value: number): string {
  return String(Math.min(Math.round(value * KEY_PRECISION), LARGEST_KEY)).padStart(KEY_DIGITS, '0');
}

function magnitudesOf(text: string, measures: readonly Measure[]): Magnitude[] {
  const magnitudes: Magnitude[] = [];
  let previous: Measure | undefined;
  for (const chain of chainsOf(measures)) {
    for (const measure of chain) {
      const lead = measure.isLinked ? 'x' : text.slice(previous?.end ?? 0, measure.digitsStart);
      const feet = previous && addsInches(previous, lead, measure) ? magnitudes.pop() : undefined;
      const value = scaled(measure, unitOf(measure, chain));
      magnitudes.push(feet ? { lead: feet.lead, value: feet.value + value } : { lead, value });
      previous = measure;
    }
  }
  return magnitudes;
}

/** 2' 6" is one length. */
function addsInches(previous: Measure, gap: string, { suffix }: Measure): boolean {
  const isInches = suffix === INCH || (!suffix && gap === '');
  return previous.suffix === FOOT && isInches && BETWEEN_FEET_AND_INCHES.test(gap);
}

function scaled({ value, valueIfGrouped }: Measure, unit: Label | undefined): number {
  if (unit === MILLIMETRE && valueIfGrouped !== null) return valueIfGrouped;
  return value * (unit?.scale ?? 1);
}

/** The last unit covers the bare numbers of 60x40 cm and 4x8 ft, but not of 2x4x8 ft or 47x100x2.4 m. */
function unitOf(measure: Measure, chain: readonly Measure[]): Label | undefined {
  const last = chain[chain.length - 1];
  if (measure.suffix || measure.prefix || !last) return measure.suffix;
  if (last.suffix === MILLIMETRE || last.suffix === CENTIMETRE) return last.suffix;
  const proportion = Math.max(measure.value / last.value, last.value / measure.value);
  const isSheet = chain.length === 2 && proportion <= SHEET_PROPORTION;
  return isSheet && (last.suffix === FOOT || last.suffix === METRE) ? last.suffix : undefined;
}
