import {
  compareNames,
  createSearchMatcher,
  foldText,
  joinWithAnd,
} from '@/utils/text';

it('sorts names in natural order', () => {
  const names = ['Reaper 10', 'Reaper 2', 'reaper 1', 'Ñora', 'Zapotec'];

  expect(names.sort(compareNames)).toEqual([
    'Ñora',
    'reaper 1',
    'Reaper 2',
    'Reaper 10',
    'Zapotec',
  ]);
});

it.each([
  ['JALAPEÑO', 'Early Jalapeno'],
  ['bishops', 'Bishop’s Crown'],
  ['bishop’s', "Bishop's Crown"],
  ['  habanero   orange ', 'Orange Habanero'],
  ['piri-piri', 'Piri Piri'],
])('matches the query %j to %j', (query, text) => {
  expect(createSearchMatcher(query)(foldText(text))).toBe(true);
});

it('requires every word of the query', () => {
  expect(createSearchMatcher('red habanero')(foldText('Orange Habanero'))).toBe(
    false
  );
});

it.each([
  [['a'], 'a'],
  [['a', 'b'], 'a and b'],
  [['a', 'b', 'c'], 'a, b and c'],
])('joins %j as %j', (items, expected) => {
  expect(joinWithAnd(items)).toBe(expected);
});
