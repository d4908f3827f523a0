import type { Label } from './labels';
import { chainsOf, measuresIn, type Measure } from './measures';
import type { MeasuredText } from './searchKeys';

/** What one typed number asks of a number in an item's text. */
export interface Wanted {
  readonly isLinked: boolean;
  readonly accepts: (measure: Measure, text: string) => boolean;
}

/** The pieces that must all be found. */
export interface Query {
  readonly words: readonly string[];
  readonly chains: readonly (readonly Wanted[])[];
}

const BETWEEN_WORDS = /[\s,;、/-]+/;
// One or two letters that touch a number make a code with it, such as T25 or 18V.
const LETTERS_BEFORE = /(^|[^a-z])([a-z]{1,2})$/;
const LETTERS_AFTER = /^[a-wyz]{1,2}(?=x?(?![a-z]))/;
/** A times sign, and the o that Ø folds to. */
const NOT_A_CODE = /^(?:x?o$|x)/;
const DANGLING = /^[x.]/;

/** Reads search text. A number that is still being typed can be added as `last`. */
export function parseQuery(typed: string, last?: Wanted): Query {
  const measures = measuresIn(typed);
  const words: string[] = [];
  const wanted: Wanted[] = [];

  let gap = typed.slice(0, measures[0]?.start);
  measures.forEach((measure, index) => {
    const before = codeLetters(gap);
    words.push(gap.replace(LETTERS_BEFORE, '$1'));

    const next = measures[index + 1];
    gap = next?.isLinked ? '' : typed.slice(measure.end, next?.start);
    const after = LETTERS_AFTER.exec(gap)?.[0] ?? '';
    gap = gap.slice(after.length).replace(DANGLING, '');
    wanted.push(wantedFor(measure, before, after));
  });
  words.push(gap);
  if (last) wanted.push(last);

  return { words: distinctWords(words.join(' ')), chains: chainsOf(wanted) };
}

function distinctWords(text: string): string[] {
  return Array.from(new Set(text.split(BETWEEN_WORDS))).filter((word) => word !== '' && word !== 'x');
}

function wantedFor(typed: Measure, lettersBefore: string, lettersAfter: string): Wanted {
  return {
    isLinked: typed.isLinked,
    accepts: (measure, text) =>
      sameValue(typed, measure) &&
      agrees(typed.prefix, measure) &&
      agrees(typed.suffix, measure) &&
      follows(lettersBefore, measure, text) &&
      text.startsWith(lettersAfter, measure.end + gapAt(text, measure.end)),
  };
}

function sameValue(a: Measure, b: Measure): boolean {
  return a.value === b.value || a.valueIfGrouped === b.value || a.value === b.valueIfGrouped;
}

/** The letters that end a text and would make a code with the number after it. */
export function codeLetters(text: string): string {
  return LETTERS_BEFORE.exec(text)?.[2]?.replace(NOT_A_CODE, '') ?? '';
}

export function follows(letters: string, { start }: Measure, text: string): boolean {
  return letters === '' || text.endsWith(letters, start - gapAt(text, start - 1));
}

function gapAt(text: string, index: number): number {
  return text[index] === ' ' || text[index] === '-' ? 1 : 0;
}

/** With no label typed any will do, and a bare number may be a length in any unit. */
export function agrees(label: Label | undefined, { prefix, suffix }: Measure): boolean {
  return !label || label === prefix || label === suffix || (label.isLength && !prefix && !suffix);
}

// Plain loops, because this runs for every item at every keystroke.
export function satisfies(keys: MeasuredText, { words, chains }: Query): boolean {
  for (const word of words) if (!keys.text.includes(word)) return false;
  for (const chain of chains) if (!hasChain(keys, chain)) return false;
  return true;
}

function hasChain({ text, measures }: MeasuredText, chain: readonly Wanted[]): boolean {
  for (let first = 0; first + chain.length <= measures.length; first += 1) {
    for (let step = 0; ; step += 1) {
      const wanted = chain[step];
      if (!wanted) return true;
      const measure = measures[first + step];
      if (!measure || (step > 0 && !measure.isLinked) || !wanted.accepts(measure, text)) break;
    }
  }
  return false;
}
