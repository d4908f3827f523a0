import { readPrice, readQuantity, type DecimalMark } from '@/domain/numbers/read';
import { loadCases } from './loadCases';

const READERS = { quantity: readQuantity, price: readPrice };

interface NumberCase {
  field: keyof typeof READERS;
  decimalMark: DecimalMark;
  text: string;
  value?: string;
  error?: string;
}

test.each(loadCases<NumberCase[]>('numbers.json'))(
  '$field "$text" on a "$decimalMark" phone',
  ({ field, decimalMark, text, value, error }) => {
    expect(READERS[field](text, decimalMark)).toMatchObject(
      error ? { ok: false, problem: { kind: error } } : { ok: true, value },
    );
  },
);
