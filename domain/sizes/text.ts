import { plainNumerals } from '../numbers/characters';

const BEYOND_ASCII = /[\u0080-\uffff]/;
const UNTIDY = /\s\s|[^\S ]|\*|''/;
const ACCENT = /[\u0300-\u036f]/g;
const HIRAGANA = /[ぁ-ゖ]/g;
const HIRAGANA_TO_KATAKANA = 0x60;

/** Letters that Unicode does not split into a base and an accent, and the signs typed for Ø. */
const BASE_LETTERS: Readonly<Record<string, string>> = {
  ...{ ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', ı: 'i', ς: 'σ' },
  ...{ φ: 'o', '⌀': 'o', '∅': 'o' },
};
const UNSPLIT_LETTER = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/** Lower case, with one spelling for each digit, quote, times sign and gap. Accents stay. */
export function plainText(text: string): string {
  const lower = BEYOND_ASCII.test(text) ? plainSigns(text) : text.toLowerCase();
  if (!UNTIDY.test(lower)) return lower.trim();
  return lower
    .replace(/\s+/g, (gap) => (gap.includes('\n') ? '\n' : ' '))
    .replace(/\*/g, 'x')
    .replace(/''/g, '"')
    .trim();
}

/** Plain text without accents, and with one kind of kana. */
export function searchText(text: string): string {
  const plain = plainText(text);
  if (!BEYOND_ASCII.test(plain)) return plain;
  return plain
    .normalize('NFD')
    .replace(ACCENT, '')
    .normalize('NFC')
    .replace(UNSPLIT_LETTER, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(HIRAGANA, (kana) => String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA));
}

function plainSigns(text: string): string {
  return (
    plainNumerals(text)
      .replace(/[“”„″〃]/g, '"')
      .replace(/[×✕✖⨯]/g, 'x')
      // A fixed space groups thousands. An ordinary one may part two numbers, as in "1x4 910 mm".
      .replace(/(\d)[\u00a0\u2009\u202f](?=\d{3}(?!\d))/g, '$1')
      .normalize('NFKC')
      .toLowerCase()
      // Cyrillic and Japanese keyboards have look-alikes for x and the hyphen.
      .replace(/(\d ?)х(?= ?\d)/g, '$1x')
      .replace(/(\d)[ー・](?=\d)/g, '$1-')
  );
}
