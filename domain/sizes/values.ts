const THOUSANDS = /^[1-9]\d{0,2},\d{3}(?:\.\d+)?$/;
// Decimals seldom end in a zero, while timber lengths nearly always do.
const DOTTED_THOUSANDS = /^[1-9]\d?\.\d\d0$/;
const DECIMAL_COMMA = /^\d+,\d+$/;
// The whole part is set off by a space, a hyphen or, in British lists, a dot.
const FRACTION = /^(?:(\d{1,3})(?:\.| ?- ?| ))?(\d{1,2})\/(\d{1,2})$/;
/** A slash before any other number makes a list, such as grits of 80/120 or a 45/70 batten. */
const DENOMINATORS = [2, 3, 4, 5, 6, 8, 10, 16, 32, 64];

/** The value of one written number, or null where the digits are not exactly one number. */
export function valueOf(digits: string): number | null {
  const plain = Number(digits);
  if (!Number.isNaN(plain)) return plain;
  if (digits.includes('/')) return valueOfFraction(digits);
  if (THOUSANDS.test(digits)) return Number(digits.replace(',', ''));
  return DECIMAL_COMMA.test(digits) ? Number(digits.replace(',', '.')) : null;
}

function valueOfFraction(digits: string): number | null {
  const [, whole, above, below] = FRACTION.exec(digits) ?? [];
  const numerator = Number(above);
  const denominator = Number(below);
  if (!DENOMINATORS.includes(denominator)) return null;
  // Boards come in quarters, as in 5/4. Any other top-heavy fraction is a pair, such as 12/2 cable.
  if (numerator >= denominator && (whole || denominator !== 4)) return null;
  // One division, so that the result is the very float that the decimal spelling gives.
  return (Number(whole ?? 0) * denominator + numerator) / denominator;
}

/** The other reading of digits such as 2.500, which is German for 2500. */
export function valueIfGrouped(digits: string): number | null {
  return DOTTED_THOUSANDS.test(digits) ? Number(digits.replace('.', '')) : null;
}

/** The usual ways to type a value. */
export function spellingsOf(value: number): string[] {
  const decimal = String(value);
  const spellings = [decimal, decimal.replace('.', ','), decimal.replace(/^0\./, '.')];
  if (value >= 1000)
    spellings.push(...['$1,$2', '$1 $2'].map((grouped) => decimal.replace(/^(\d+)(\d{3})/, grouped)));

  const denominator = DENOMINATORS.find((candidate) => Number.isInteger(value * candidate));
  if (denominator === undefined || Number.isInteger(value)) return spellings;
  const whole = Math.floor(value);
  const fraction = `${Math.round((value - whole) * denominator)}/${denominator}`;
  return spellings.concat(whole === 0 ? fraction : [`${whole}-${fraction}`, `${whole} ${fraction}`]);
}
