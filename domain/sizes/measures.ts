import { anySpelling, LABEL_AFTER, LABEL_BEFORE, MILLIMETRE, type Label } from './labels';
import { valueIfGrouped, valueOf } from './values';

/** One number in a text, with its labels: the "M6" or the "40 mm" of "M6 x 40 mm". */
export interface Measure {
  readonly value: number;
  /** Set where a dot may group thousands instead. */
  readonly valueIfGrouped: number | null;
  /** The number as it is written, and where. */
  readonly digits: string;
  readonly digitsStart: number;
  readonly prefix: Label | undefined;
  readonly suffix: Label | undefined;
  /** The span of the number with its labels. */
  readonly start: number;
  readonly end: number;
  /** Whether it continues a chain, as the 4 does in 2x4. */
  readonly isLinked: boolean;
}

const DIGITS = /\d+(?:[.,/]\d+)*/g;
const FRACTION_PART = /(?: ?- ?| )\d{1,2}\/\d{1,2}(?!\/?\d)/y;
const LEADING_DOT = /(?:^|[\s(])x?\.$/;
const PREFIX = new RegExp(`(?:(?:^|[^a-zа-я])x?|(?=#))((${anySpelling(LABEL_BEFORE)})[.:]?[ -]?)$`);
/** Longer than any prefix, so that a word that is cut here is not taken for one. */
const PREFIX_REACH = 12;
// In "4 M6 bolts" and "93x230 Korn 120" the label is the next number's, and "2x4's" is a plural.
const NOT_A_SUFFIX = "[ -][a-z]\\d| k[oö]rn(?:ung)? \\d|'s\\b";
const WORD_END = '(?![a-zа-я])|(?=x(?![a-z]{2}))';
const SUFFIX = new RegExp(
  `(?!${NOT_A_SUFFIX})[ -]?(?:(["'])|(${anySpelling(LABEL_AFTER)})(?:${WORD_END})\\.?)`,
  'y',
);
const TIMES = /^(?: ?x ?|[ -]?by[ -]?)$/;

/** The numbers in a plain text, from left to right. */
export function measuresIn(text: string): Measure[] {
  const measures: Measure[] = [];
  DIGITS.lastIndex = 0;
  for (let run = DIGITS.exec(text); run; run = DIGITS.exec(text)) {
    DIGITS.lastIndex = addRun(measures, text, run[0], run.index);
  }
  return measures;
}

/** Adds the measures of one run of digits and marks, and returns where they end. */
function addRun(measures: Measure[], text: string, run: string, runStart: number): number {
  const previous = measures[measures.length - 1];
  const gap = text.slice(Math.max(previous?.end ?? 0, runStart - PREFIX_REACH), runStart);
  const before = gap === '' || gap === 'x' ? null : PREFIX.exec(gap);
  const prefix = before ? LABEL_BEFORE.get(before[2] ?? '') : undefined;

  // A gauge has no fraction: "#8 1/2" is a gauge and a length.
  const digits = prefix ? run : wholeNumber(text, run, runStart, gap);
  const firstDigit = digits.startsWith('.') ? runStart - 1 : runStart;
  const start = firstDigit - (before?.[1]?.length ?? 0);
  const digitsEnd = firstDigit + digits.length;

  const after = matchAt(SUFFIX, text, digitsEnd);
  const suffix = after ? LABEL_AFTER.get(after[1] ?? after[2] ?? '') : undefined;
  const end = digitsEnd + (after?.[0].length ?? 0);
  const isLinked = previous !== undefined && links(previous, text.slice(previous.end, start));

  // The members of a list share its labels: 80/120/240 grit.
  let digitsStart = firstDigit;
  for (const member of membersOf(digits)) {
    const memberEnd = digitsStart + member.length;
    const isFirst = digitsStart === firstDigit;
    measures.push({
      value: valueOf(member) ?? 0,
      valueIfGrouped: !suffix || suffix === MILLIMETRE ? valueIfGrouped(member) : null,
      digits: member,
      digitsStart,
      prefix,
      suffix,
      start: isFirst ? start : digitsStart,
      end: memberEnd === digitsEnd ? end : memberEnd,
      isLinked: isFirst ? isLinked : true,
    });
    digitsStart = memberEnd + 1;
  }
  return end;
}

/** The run with the dot before it or the fraction after it, where that belongs to the number. */
function wholeNumber(text: string, run: string, runStart: number, gap: string): string {
  if (gap.endsWith('.') && LEADING_DOT.test(gap) && valueOf(`.${run}`) !== null) return `.${run}`;
  const fraction = matchAt(FRACTION_PART, text, runStart + run.length)?.[0];
  return fraction && valueOf(run + fraction) !== null ? run + fraction : run;
}

function membersOf(digits: string): string[] {
  if (valueOf(digits) !== null) return [digits];
  const separator = ['/', ','].find((mark) => digits.includes(mark)) ?? '.';
  return digits.split(separator).flatMap(membersOf);
}

/** A hyphen links bare numbers, as in the thread 6-32. */
function links(previous: Measure, gap: string): boolean {
  return gap === '-' ? !previous.suffix : TIMES.test(gap);
}

function matchAt(sticky: RegExp, text: string, index: number): RegExpExecArray | null {
  sticky.lastIndex = index;
  return sticky.exec(text);
}

/** Splits a list into runs of linked members. */
export function chainsOf<T extends Pick<Measure, 'isLinked'>>(members: readonly T[]): T[][] {
  const chains: T[][] = [];
  for (const member of members) {
    const chain = member.isLinked ? chains[chains.length - 1] : undefined;
    if (chain) chain.push(member);
    else chains.push([member]);
  }
  return chains;
}
