// A space is ambiguous: it groups thousands in "2 400 mm", and parts two numbers in "2 x 4 910 mm".
const MAYBE_THOUSANDS = /(^|[^\d.,/-])([1-9]) (?=\d{3}(?![\d.,/]))/g;
const LIKELY_THOUSANDS = /(^|[^x\d] |\d\d ?x ?|x ?\d+ )([1-9]) (?=\d{3} ?(?:m|x|$))/g;
// Elsewhere a fraction belongs to the number before it, but this is the standard sheet and its thickness.
const SHEET_BEFORE_FRACTION = /((?:^|[^x\d] )4 ?x ?8) (?=\d+\/)/g;
const THREAD_PITCH = /(?:(\d\/\d+"?|#\d+) ?- ?\d+|(m\d+) ?[-x] ?\d\.\d+)(?= ?x)/;
const CROSS_SECTION = /\d[\d./]*"? ?x ?\d[\d./]*/;

function reread(plain: string, thousands: RegExp): string {
  return plain.replace(thousands, '$1$2').replace(SHEET_BEFORE_FRACTION, '$1, ');
}

/** For ordering and comparing, which have to settle on one reading of each space. */
export function likeliestReading(plain: string): string {
  return reread(plain, LIKELY_THOUSANDS);
}

/** Search need not choose. There is at most one other reading. */
export function otherReadings(plain: string): string[] {
  const other = reread(plain, MAYBE_THOUSANDS);
  return other === plain ? [] : [other];
}

/** What a store would call it: M8-1.25 x 30 without its pitch, or a 2x4 of 8 ft as 2x4x8 ft. */
export function looseSize(name: string, size: string): string | undefined {
  const withoutPitch = size.replace(THREAD_PITCH, '$1$2');
  if (withoutPitch !== size) return withoutPitch;
  const section = CROSS_SECTION.exec(name)?.[0];
  return section && /^\d[^x]*$/.test(size) ? `${section}x${size}` : undefined;
}
