import { formatCsv } from '@/services/csv/formatCsv';

it('starts with a byte order mark', () => {
  expect(formatCsv([['id']])[0]).toBe('\uFEFF');
});

it('ends each row with CRLF', () => {
  const text = formatCsv([
    ['id', 'count'],
    ['a', 3],
  ]);

  expect(text).toBe('\uFEFFid,count\r\na,3\r\n');
});

it.each([
  ['plain text', 'Big Red', 'Big Red'],
  ['non-ASCII text', 'Πιπεριά Ñora 🌶', 'Πιπεριά Ñora 🌶'],
  ['a comma', 'hot, fruity', '"hot, fruity"'],
  ['a quote', '12" tall', '"12"" tall"'],
  ['a line feed', 'one\ntwo', '"one\ntwo"'],
  ['a carriage return', 'one\rtwo', '"one\rtwo"'],
  ['mixed punctuation', `Bishop's "Crown", #2`, `"Bishop's ""Crown"", #2"`],
  ['null', null, ''],
  ['zero', 0, '0'],
  ['a decimal number', 1500.25, '1500.25'],
  ['a boolean', false, 'false'],
  ['an empty list', [], ''],
  ['a list', ['aphids', 'spider-mites'], 'aphids;spider-mites'],
])('formats a field with %s', (_description, value, expectedField) => {
  expect(formatCsv([[value]])).toBe(`\uFEFF${expectedField}\r\n`);
});

it.each([
  ['=1+1', `'=1+1`],
  ['+2 pods', `'+2 pods`],
  ['-3 °C overnight', `'-3 °C overnight`],
  ['@home', `'@home`],
  ['\tindented', `'\tindented`],
  ['\rreturn', `"'\rreturn"`],
  ['=SUM(1,2)', `"'=SUM(1,2)"`],
  [['=1', 'aphids'], `'=1;aphids`],
])('guards %j against formula evaluation', (value, expectedField) => {
  expect(formatCsv([[value]])).toBe(`\uFEFF${expectedField}\r\n`);
});

it('adds no guard for a formula character after index 0', () => {
  expect(formatCsv([['NPK 4-4-8']])).toBe('\uFEFFNPK 4-4-8\r\n');
});
