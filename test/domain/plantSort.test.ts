import { sortPlants } from '@/domain/plantSort';

function sortNicknames(plants, sortKey) {
  return sortPlants(plants, sortKey).map(plant => plant.nickname);
}

it('sorts names in natural order', () => {
  const plants = ['Reaper 10', 'Reaper 2', 'reaper 1', 'Ñora', 'Zapotec'].map(
    nickname => ({ nickname })
  );

  expect(sortNicknames(plants, 'name')).toEqual([
    'Ñora',
    'reaper 1',
    'Reaper 2',
    'Reaper 10',
    'Zapotec',
  ]);
});

it('puts the earliest start date first', () => {
  const plants = [
    { nickname: 'March', startDate: '2026-03-01' },
    { nickname: 'December', startDate: '2025-12-24' },
  ];

  expect(sortNicknames(plants, 'startDate')).toEqual(['December', 'March']);
});

it('keeps entry order for equal start dates', () => {
  const plants = [
    { nickname: 'Zesty', startDate: '2026-03-01' },
    { nickname: 'Apache', startDate: '2026-03-01' },
  ];

  expect(sortNicknames(plants, 'startDate')).toEqual(['Zesty', 'Apache']);
});

it('puts never-checked plants before the oldest check-in', () => {
  const plants = [
    { nickname: 'August', lastCare: { date: '2026-08-14' } },
    { nickname: 'July', lastCare: { date: '2026-07-01' } },
    { nickname: 'Never', lastCare: null },
  ];

  expect(sortNicknames(plants, 'lastCheckIn')).toEqual([
    'Never',
    'July',
    'August',
  ]);
});
