import {
  findStageOnDate,
  getStagePeriods,
  getStageSequence,
} from '@/domain/stage';

it('gives a stage that is entered twice two periods', () => {
  const history = [
    { to: 'vegetative', date: '2026-03-01' },
    { to: 'flowering', date: '2026-05-10' },
    { to: 'dormant', date: '2026-11-01' },
    { to: 'vegetative', date: '2027-03-15' },
  ];

  expect(
    getStagePeriods(history, '2027-04-01').map(period => period.dayCount)
  ).toEqual([70, 175, 134, 17]);
});

it('gives a stage that starts tomorrow 0 days', () => {
  expect(
    getStagePeriods([{ to: 'seed', date: '2026-08-16' }], '2026-08-15')[0]
      .dayCount
  ).toBe(0);
});

it.each([
  ['seed', 'germinating'],
  ['ripening', 'harvested'],
  ['harvested', 'dormant'],
  ['dormant', 'vegetative'],
])('follows %s with %s', (stage, expected) => {
  const sequence = getStageSequence(stage);

  expect(sequence[sequence.indexOf(stage) + 1]).toBe(expected);
});

it.each([
  ['2026-02-28', null],
  ['2026-03-01', 'seedling'],
  ['2026-05-09', 'seedling'],
  ['2026-05-10', 'flowering'],
])('finds the stage on %s to be %p', (date, expected) => {
  const history = [
    { date: '2026-03-01', to: 'seedling' },
    { date: '2026-05-10', to: 'vegetative' },
    { date: '2026-05-10', to: 'flowering' },
  ];

  expect(findStageOnDate(history, date)).toBe(expected);
});
