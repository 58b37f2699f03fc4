import {
  DEFAULT_LIBRARY_FILTER,
  describeLibraryResults,
  filterCultivars,
} from '@/domain/libraryFilter';

function listNames(overrides) {
  return filterCultivars({ ...DEFAULT_LIBRARY_FILTER, ...overrides }).map(
    cultivar => cultivar.name
  );
}

describe('filterCultivars', () => {
  it.each([
    ['sweet', 14],
    ['mild', 27],
    ['medium', 38],
    ['hot', 37],
    ['veryHot', 18],
    ['superhot', 16],
  ])('limits heatBand %s to %d cultivars', (heatBand, expectedCount) => {
    expect(listNames({ heatBand })).toHaveLength(expectedCount);
  });

  it.each([
    ['annuum', 83],
    ['chinense', 41],
    ['baccatum', 16],
    ['frutescens', 5],
    ['pubescens', 5],
  ])('limits species %s to %d cultivars', (species, expectedCount) => {
    expect(listNames({ species })).toHaveLength(expectedCount);
  });

  it('applies every criterion at once', () => {
    expect(
      listNames({ query: 'aji', heatBand: 'hot', species: 'chinense' })
    ).toEqual(['Ají Charapita']);
  });

  it.each([
    [
      'mildest',
      ['Tabasco', 'Malagueta', 'Siling Labuyo', 'Piri Piri', 'Hawaiian Chili'],
    ],
    [
      'hottest',
      ['Hawaiian Chili', 'Piri Piri', 'Siling Labuyo', 'Malagueta', 'Tabasco'],
    ],
    [
      'name',
      ['Hawaiian Chili', 'Malagueta', 'Piri Piri', 'Siling Labuyo', 'Tabasco'],
    ],
    [
      'maturity',
      ['Tabasco', 'Piri Piri', 'Malagueta', 'Hawaiian Chili', 'Siling Labuyo'],
    ],
  ])('applies sortOrder %s', (sortOrder, expectedNames) => {
    expect(listNames({ species: 'frutescens', sortOrder })).toEqual(
      expectedNames
    );
  });
});

describe('describeLibraryResults', () => {
  it.each([
    [{}, 150, '150 cultivars, mildest first'],
    [{ sortOrder: 'maturity' }, 2, '2 cultivars, earliest first'],
    [{ species: 'chinense' }, 41, '41 C. chinense cultivars, mildest first'],
    [{}, 1, '1 cultivar'],
    [{}, 0, '0 cultivars'],
  ])(
    'describes %j with %d results as %p',
    (overrides, resultCount, expectedText) => {
      expect(
        describeLibraryResults(
          { ...DEFAULT_LIBRARY_FILTER, ...overrides },
          resultCount
        )
      ).toBe(expectedText);
    }
  );
});
