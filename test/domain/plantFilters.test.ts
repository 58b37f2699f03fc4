import { createDueStatusGetter } from '@/domain/dueStatus';
import { groupPlants, searchPlants } from '@/domain/plantFilters';
import { buildPlantInput } from '@/test/support/builders';

const PLANTS = [
  { nickname: 'Big Red', stage: 'fruiting', lastCare: { date: '2026-08-14' } },
  { nickname: 'Joe', cultivarId: 'jalapeno', location: 'Kitchen' },
  { nickname: 'Market seed', cultivarId: null, cultivarText: 'Ñora' },
].map(buildPlantInput);

function getNicknames(plants) {
  return plants.map(plant => plant.nickname);
}

describe('searchPlants', () => {
  it.each([
    ['big', ['Big Red']],
    ['JALAPENO', ['Joe']],
    ['nora', ['Market seed']],
    ['greenhouse', ['Big Red', 'Market seed']],
    ['greenhouse reaper', ['Big Red']],
    [' ', ['Big Red', 'Joe', 'Market seed']],
    ['.*', []],
  ])('matches %j to %j', (query, expected) => {
    expect(getNicknames(searchPlants(PLANTS, query))).toEqual(expected);
  });

  it('folds only the query after the first search', () => {
    searchPlants(PLANTS, 'b');
    const normalize = jest.spyOn(String.prototype, 'normalize');

    searchPlants(PLANTS, 'bi');

    expect(normalize).toHaveBeenCalledTimes(1);
    normalize.mockRestore();
  });
});

describe('groupPlants', () => {
  it.each([
    ['all', ['Big Red', 'Joe', 'Market seed']],
    ['due', ['Joe', 'Market seed']],
    ['fruiting', ['Big Red']],
    ['dormant', []],
  ])('fills the %s group with %j', (group, expected) => {
    const plantsByGroup = groupPlants(
      PLANTS,
      createDueStatusGetter('2026-08-15')
    );

    expect(getNicknames(plantsByGroup.get(group))).toEqual(expected);
  });
});
