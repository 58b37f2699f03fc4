import {
  estimateRipening,
  formatRipeningWindow,
} from '@/domain/ripeningEstimate';
import { buildPlantInput } from '../support/builders';

/** Dates the `stages` on the first of consecutive months from 2026-01-01. */
function estimateForStages(stages, plantOverrides = {}) {
  const history = stages.map((to, index) => ({
    from: stages[index - 1] ?? null,
    to,
    date: `2026-0${index + 1}-01`,
  }));
  const plant = buildPlantInput({
    cultivarId: 'numex-joe-e-parker',
    startDate: '2026-01-01',
    stage: stages.at(-1),
    ...plantOverrides,
  });
  return estimateRipening(plant, history);
}

it.each(['seed', 'germinating'])(
  'estimates 122 to 171 days for a NuMex Joe E. Parker entered as %s',
  stage => {
    expect(estimateForStages([stage])).toEqual({
      basis: 'sowing',
      earliestDate: '2026-05-03',
      latestDate: '2026-06-21',
    });
  }
);

it('estimates 50 to 75 days from an annuum’s flowering date', () => {
  expect(estimateForStages(['seed', 'vegetative', 'flowering'])).toEqual({
    basis: 'flowering',
    earliestDate: '2026-04-20',
    latestDate: '2026-05-15',
  });
});

it('uses the flowering date after a dormancy', () => {
  expect(
    estimateForStages(['seed', 'flowering', 'dormant', 'flowering'])
      .earliestDate
  ).toBe('2026-05-21');
});

it.each([
  ['entered as a seedling', ['seedling', 'vegetative']],
  ['entered as already flowering', ['flowering', 'fruiting']],
  ['that is dormant', ['seed', 'flowering', 'dormant']],
  [
    'that has not flowered since its dormancy',
    ['seed', 'flowering', 'dormant', 'vegetative'],
  ],
  ['that is harvested', ['seed', 'harvested']],
])('returns null for a plant %s', (_, stages) => {
  expect(estimateForStages(stages)).toBeNull();
});

it('returns null for a free-text cultivar', () => {
  expect(
    estimateForStages(['seed'], { cultivarId: null, cultivarText: 'Ñora' })
  ).toBeNull();
});

it.each([
  ['2026-07-16', '2026-09-15', 'late July to early September'],
  ['2026-12-01', '2027-01-19', 'early December to late January 2027'],
])('formats %s to %s as %j', (earliestDate, latestDate, expected) => {
  expect(formatRipeningWindow({ earliestDate, latestDate }, '2026-05-01')).toBe(
    expected
  );
});
