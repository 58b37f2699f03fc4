import { CULTIVARS } from '@/domain/cultivarCatalog';
import {
  findCultivarByName,
  suggestCultivars,
} from '@/domain/cultivarSuggestions';

describe('findCultivarByName', () => {
  it('finds every bundled cultivar by its name', () => {
    const mismatches = CULTIVARS.filter(
      cultivar => findCultivarByName(cultivar.name) !== cultivar
    );

    expect(mismatches).toEqual([]);
  });

  it.each(['', 'Jalap', 'Chipotle'])('finds nothing for %j', name => {
    expect(findCultivarByName(name)).toBeUndefined();
  });
});

describe('suggestCultivars', () => {
  it.each([
    ['jalapeno', 'Jalapeño'],
    ['jal', 'Jalapeño'],
    ['rocoto', 'Red Rocoto'],
    ['bhut jolokia', 'Ghost Pepper'],
    ['reap', 'Carolina Reaper'],
  ])('ranks for %j the cultivar %j first', (query, expected) => {
    expect(suggestCultivars(query)[0].name).toBe(expected);
  });
});
