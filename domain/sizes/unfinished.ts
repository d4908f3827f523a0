import { LABELS, type Label } from './labels';
import { measuresIn, type Measure } from './measures';
import { memoized } from './memo';
import { agrees, codeLetters, follows, parseQuery, type Query, type Wanted } from './query';
import { spellingsOf } from './values';

/** On its way to 1-3/16, "1-3/1" reads as three numbers, and a fourth may be linked to them. */
const LAST_NUMBERS = 4;
const LAST_WORD = /[^\s\d]+$/;
const KANA_VOICING_MARKS = ['\u3099', '\u309a'];
const NOT_PART_OF_A_NUMBER = /[^\d., /-]/;

/** The queries that the text may be on its way to. Only its end can be unfinished. */
export function unfinishedQueries(typed: string): Query[] {
  const measures = measuresIn(typed).slice(-LAST_NUMBERS);
  const numbers = measures.flatMap((measure, index) => endingInNumber(typed, measure, measures[index - 1]));
  const respelled = nextForms(typed.slice(-1)).map((form) => parseQuery(typed.slice(0, -1) + form));
  return [...numbers, ...respelled, ...endingInWord(typed, measures[measures.length - 1])];
}

/** What one more key can turn a character into: ' into ", or シ into ジ. */
function nextForms(character: string): string[] {
  if (character === "'") return ['"'];
  return KANA_VOICING_MARKS.map((mark) => (character + mark).normalize()).filter((form) => form.length === 1);
}

/** From this number on, the text may be the start of a longer number or of its label. */
function endingInNumber(typed: string, begun: Measure, previous: Measure | undefined): Query[] {
  const tail = typed.slice(begun.digitsStart);
  const afterDigits = tail.slice(begun.digits.length).replace(/^[ -]/, '');
  const labels = labelsBegunBy(afterDigits, 'after');
  if (labels.length === 0 && NOT_PART_OF_A_NUMBER.test(tail)) return [];

  const isBegun = numberBegunBy(tail);
  const letters = begun.isLinked ? '' : codeLetters(typed.slice(previous?.end, begun.start));
  const last: Wanted = {
    isLinked: begun.isLinked,
    accepts: (measure, text) =>
      agrees(begun.prefix, measure) &&
      follows(letters, measure, text) &&
      (text.startsWith(tail, measure.digitsStart) ||
        isBegun(measure.value) ||
        (measure.valueIfGrouped !== null && isBegun(measure.valueIfGrouped)) ||
        (measure.value === begun.value && labels.some((label) => agrees(label, measure)))),
  };
  const headEnd = begun.isLinked && previous ? previous.end : begun.start;
  return [parseQuery(typed.slice(0, headEnd), last)];
}

/** The last word may be the start of a longer word, of a label such as "No.", of ".5" or of "by". */
function endingInWord(typed: string, lastMeasure: Measure | undefined): Query[] {
  const word = LAST_WORD.exec(typed)?.[0];
  if (!word) return [];
  const head = typed.slice(0, -word.length);
  const begun = word.replace(/^x(?=.)/, '');
  const labels = labelsBegunBy(begun.replace(/[.:-]$/, ''), 'before');
  const isBegun = numberBegunBy(begun);
  const finished = parseQuery(head);

  const queries: Query[] = [];
  if (lastMeasure && lastMeasure.end >= head.trimEnd().length) {
    // "12 m" was read as metres, but may become "12 mdf".
    queries.push('by'.startsWith(word) ? finished : { ...finished, words: [...finished.words, begun] });
  }
  if (labels.length > 0 || begun === '.') {
    const accepts = (measure: Measure): boolean =>
      isBegun(measure.value) || labels.some((label) => agrees(label, measure));
    queries.push(parseQuery(head, { isLinked: false, accepts }));
  }
  return queries;
}

function labelsBegunBy(text: string, side: 'before' | 'after'): Label[] {
  return text ? LABELS.filter((label) => label[side].some((spelling) => spelling.startsWith(text))) : [];
}

/** Remembers its answers, since an inventory repeats a few values many times. */
function numberBegunBy(text: string): (value: number) => boolean {
  return memoized((value: number) => spellingsOf(value).some((spelling) => spelling.startsWith(text)));
}
