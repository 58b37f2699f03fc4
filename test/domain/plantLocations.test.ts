import { filterByLocation, listLocations } from '@/domain/plantLocations';

function buildPlants(locations) {
  return locations.map(location => ({ location }));
}

describe('listLocations', () => {
  it.each([
    ['sorts naturally', ['Bench 10', 'Bench 2'], ['Bench 2', 'Bench 10']],
    ['omits a blank location', ['', 'Patio'], ['Patio']],
    ['keeps the first spelling', ['Patio', 'patio', 'Pátio'], ['Patio']],
  ])('%s', (_title, locations, expected) => {
    expect(listLocations(buildPlants(locations))).toEqual(expected);
  });
});

describe('filterByLocation', () => {
  const plants = buildPlants(['Patio', 'patio', 'Patio steps', '']);

  it('matches every spelling of the whole location', () => {
    expect(filterByLocation(plants, 'Patio')).toEqual([
      { location: 'Patio' },
      { location: 'patio' },
    ]);
  });

  it('keeps every plant for a null location', () => {
    expect(filterByLocation(plants, null)).toHaveLength(4);
  });
});
