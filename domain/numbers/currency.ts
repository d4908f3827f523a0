const CODES =
  'usd eur gbp jpy cad aud nzd chf sek nok dkk isk pln czk huf ron bgn uah rub try ' +
  'cny rmb twd hkd sgd krw inr idr myr php thb vnd brl mxn zar ils aed';
const WORDS = 'euro euros dollar dollars yen kronor kroner zł zl kč lei tl rm rp r 円 元 원';
const ABBREVIATIONS = 'kr dkr nkr skr fr sfr rs руб грн лв';

const CURRENCY = [
  '(?:us|ca|au|nz|hk|mx|nt|[acrs])\\$',
  '\\$ ?(?:us|ca)',
  // 50¢ is not a price of 50.
  '(?!¢)\\p{Sc}',
  `(?:${ABBREVIATIONS.replace(/ /g, '|')})\\.?`,
  `${CODES} ${WORDS}`.replace(/ /g, '|'),
].join('|');

const LEADING = new RegExp(`^(-?) ?(?:${CURRENCY}) ?(?=[-.,\\d])`, 'u');
const TRAILING = new RegExp(` ?(?:${CURRENCY})$`, 'u');
// "49,-" and "49:-" are whole prices in much of Europe.
const NO_CENTS = /(\d)[.,:]--?$/;

/** The amount in a lower-case price, with its sign. */
export function withoutCurrency(price: string): string {
  return price.replace(LEADING, '$1').replace(TRAILING, '').replace(NO_CENTS, '$1');
}
