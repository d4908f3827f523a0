/** What a number in a size counts: a unit, a thread, a gauge or a grit. */
export interface Label {
  /** Spellings before the number, in lower case and without accents. */
  readonly before: readonly string[];
  readonly after: readonly string[];
  /** How many of its own system's small unit (mm, inch, ml, ounce, gram) it holds. */
  readonly scale: number;
  readonly isLength: boolean;
}

function length(scale: number, after: string): Label {
  return { before: [], after: after.split('|'), scale, isLength: true };
}

function amount(scale: number, after: string): Label {
  return { ...length(scale, after), isLength: false };
}

function grade(before: string, after?: string): Label {
  return { before: before.split('|'), after: after?.split('|') ?? [], scale: 1, isLength: false };
}

export const MILLIMETRE = length(1, 'mm|millimeter|millimeters|millimetre|millimetres|ミリ|ミリメートル|мм');
export const CENTIMETRE = length(10, 'cm|centimeter|centimeters|centimetre|centimetres|zentimeter|センチ|см');
export const METRE = length(1000, 'm|meter|meters|metre|metres|mtr|mtrs|メートル|м');
export const INCH = length(1, '"|in|ins|inch|inches|zoll|po|pouce|pouces|tum|tommer|インチ');
export const FOOT = length(12, "'|ft|foot|feet|pied|pieds|フィート");

export const LABELS: readonly Label[] = [
  grade('m|м'),
  grade('#|♯|no|nr|n°|number', 'gauge|ga|番|番手'),
  grade('p|k|grit|korn|kornung|körnung|grain|粒度', 'grit|grits|korn|kornung|körnung'),
  MILLIMETRE,
  CENTIMETRE,
  METRE,
  INCH,
  FOOT,
  amount(1, 'ml|milliliter|milliliters|millilitre|millilitres|ミリリットル|мл'),
  amount(10, 'cl'),
  amount(100, 'dl'),
  amount(1000, 'l|lt|ltr|ltrs|liter|liters|litre|litres|リットル|л'),
  amount(1, 'oz|ozs|ounce|ounces|floz|fl oz|fl.oz|fl. oz|fl-oz|fluid ounce|fluid ounces'),
  amount(16, 'pt|pts|pint|pints'),
  amount(32, 'qt|qts|quart|quarts'),
  amount(128, 'gal|gals|gallon|gallons'),
  amount(16, 'lb|lbs|pound|pounds'),
  amount(1, 'g|gram|grams|gramm'),
  amount(1000, 'kg|kgs|kilo|kilos'),
];

export const LABEL_BEFORE = bySpelling('before');
export const LABEL_AFTER = bySpelling('after');

function bySpelling(side: 'before' | 'after'): ReadonlyMap<string, Label> {
  return new Map(LABELS.flatMap((label) => label[side].map((spelling) => [spelling, label] as const)));
}

/** A pattern for any of the spellings, which tries the longest first. */
export function anySpelling(labels: ReadonlyMap<string, Label>): string {
  return Array.from(labels.keys())
    .sort((a, b) => b.length - a.length)
    .join('|')
    .replace(/\./g, '\\.');
}
