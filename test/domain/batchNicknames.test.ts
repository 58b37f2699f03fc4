import { createBatchNicknames } from '@/domain/batchNicknames';

const LONGEST_NICKNAME = 'Trinidad Moruga Scorpion from the market';

it('gives a single plant no number', () => {
  expect(createBatchNicknames('Reaper', 1, ['Reaper 1'])).toEqual(['Reaper']);
});

it('numbers a batch from 1', () => {
  expect(createBatchNicknames('Reaper', 3, [])).toEqual([
    'Reaper 1',
    'Reaper 2',
    'Reaper 3',
  ]);
});

it.each([
  [['Ñora 2', 'Ñora 10', 'Ñora 9'], 'Ñora 11'],
  [['NORA 4'], 'Ñora 5'],
  [['Ñora 07'], 'Ñora 8'],
  [['Ñora'], 'Ñora 1'],
  [['Big Ñora 4', 'Ñora Red 4'], 'Ñora 1'],
  [['Ñora 2025'], 'Ñora 1'],
])('continues %j with %j', (existingNicknames, expected) => {
  expect(createBatchNicknames('Ñora', 2, existingNicknames)[0]).toBe(expected);
});

it('shortens a nickname to fit its number in 40 characters', () => {
  expect(createBatchNicknames(LONGEST_NICKNAME, 2, [])[0]).toBe(
    'Trinidad Moruga Scorpion from the mark 1'
  );
});

it('continues the numbers of a shortened batch', () => {
  const existingNicknames = ['Trinidad Moruga Scorpion from the mark 8'];

  expect(createBatchNicknames(LONGEST_NICKNAME, 2, existingNicknames)).toEqual([
    'Trinidad Moruga Scorpion from the mark 9',
    'Trinidad Moruga Scorpion from the mar 10',
  ]);
});

it('does not split a surrogate pair', () => {
  const nickname = 'Trinidad Moruga Scorpion from the mar🌶';

  expect(createBatchNicknames(nickname, 2, [])[0]).toBe(
    'Trinidad Moruga Scorpion from the mar 1'
  );
});
