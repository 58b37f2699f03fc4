import { formatNicknames } from '@/domain/nicknameList';

it.each([
  [3, 'Joe, Sunny and Zesty'],
  [1, 'Joe and 2 more'],
])('formats three plants with maxCount %i as %j', (maxCount, expected) => {
  const plants = ['Joe', 'Sunny', 'Zesty'].map(nickname => ({ nickname }));

  expect(formatNicknames(plants, maxCount)).toBe(expected);
});
