import {
  findCultivar,
  findMatchingAlias,
  searchCultivars,
} from '@/domain/cultivarCatalog';

function searchNames(query) {
  return searchCultivars(query).map(cultivar => cultivar.name);
}

describe('findCultivar', () => {
  it('returns the cultivar with cultivarId', () => {
    expect(findCultivar('carolina-reaper').name).toBe('Carolina Reaper');
  });

  it.each([null, 'pepper-x', 'constructor'])(
    'returns undefined for %p',
    cultivarId => {
      expect(findCultivar(cultivarId)).toBeUndefined();
    }
  );
});

describe('searchCultivars', () => {
  it.each([
    ['jalapeno', 'Jalapeño'],
    ['JALAPEÑO', 'Jalapeño'],
    ['jalapen\u0303o', 'Jalapeño'],
    ['chipotle', 'Jalapeño'],
    ['  aji   amarillo ', 'Ají Amarillo'],
    ['reaper carolina', 'Carolina Reaper'],
    ['haba', 'Orange Habanero'],
    ['bishop’s', "Bishop's Crown"],
    ['bishops', "Bishop's Crown"],
    ['7-pot primo', '7 Pot Primo'],
    ['peri-peri', 'Piri Piri'],
  ])('matches %p to %s', (query, expectedName) => {
    expect(searchNames(query)).toContain(expectedName);
  });

  it('requires every word of query', () => {
    expect(searchNames('purple jalapeno')).toEqual(['Purple Jalapeño']);
  });

  it.each(['', '   '])('returns the whole catalog for %p', query => {
    expect(searchCultivars(query)).toHaveLength(150);
  });

  it.each(['tomato', '.*', '(', '🌶'])('returns nothing for %p', query => {
    expect(searchCultivars(query)).toEqual([]);
  });
});

describe('findMatchingAlias', () => {
  it.each([
    ['jalapeno', 'CHIPOTLE', 'Chipotle'],
    ['chilaca', 'bajio', 'Pasilla Bajío'],
    ['ghost-pepper', 'naga jolokia', 'Naga Jolokia'],
    ['ghost-pepper', 'ghost bhut', 'Bhut Jolokia'],
  ])(
    'explains the match of %s to %p with %s',
    (cultivarId, query, expectedAlias) => {
      expect(findMatchingAlias(findCultivar(cultivarId), query)).toBe(
        expectedAlias
      );
    }
  );

  it.each(['jalapeno', '', 'tomato'])(
    'returns no alias of Jalapeño for %p',
    query => {
      expect(
        findMatchingAlias(findCultivar('jalapeno'), query)
      ).toBeUndefined();
    }
  );
});

it.each([
  ['ghost chili', 'Ghost Pepper'],
  ['habanero peppers', 'Orange Habanero'],
  ['thai chillies', "Thai Bird's Eye"],
  ['scotch bonnets', 'Scotch Bonnet'],
  ['7pot', '7 Pot Primo'],
])('matches the informal query %j to %s', (query, expected) => {
  expect(searchNames(query)).toContain(expected);
});
