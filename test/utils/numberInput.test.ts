import * as fc from 'fast-check';
import { formatNumberInput, parseNumberInput } from '@/utils/numberInput';

it.each([
  ['93.5', 93.5],
  ['93,5', 93.5],
  [' 93.5 ', 93.5],
  ['93.5 g', 93.5],
  ['93G', 93],
  [',5', 0.5],
  ['12.', 12],
  ['0,125', 0.125],
  ['1500', 1500],
  ['1 500', 1500],
  ['1\u202f500,5', 1500.5],
  ['1,500.5', 1500.5],
  ['1.500,5', 1500.5],
  ['1’500', 1500],
  ['９３．５', 93.5],
  ['-4', -4],
])('parses %j as %d', (text, value) => {
  expect(parseNumberInput(text, 'g')).toEqual({ status: 'valid', value });
});

it.each(['1,500', '1.500'])('reports %j as ambiguous', text => {
  expect(parseNumberInput(text)).toEqual({
    status: 'ambiguous',
    groupedValue: 1500,
    decimalValue: 1.5,
  });
});

it.each([
  'abc',
  '1e3',
  '0x10',
  '1,2,3',
  '1 5',
  '1,500,5',
  '3 oz',
  '2 kg',
  'g',
  '.',
])('reports %j as invalid', text => {
  expect(parseNumberInput(text, 'g')).toEqual({ status: 'invalid' });
});

it('reports whitespace as blank', () => {
  expect(parseNumberInput('  ')).toEqual({ status: 'blank' });
});

it('parses any formatted value back to itself', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 2_000_000 }), thousandths => {
      const value = thousandths / 1000;
      expect(parseNumberInput(formatNumberInput(value))).toEqual({
        status: 'valid',
        value,
      });
    }),
    { seed: 1 }
  );
});
