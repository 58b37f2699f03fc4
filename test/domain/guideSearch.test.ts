import { searchGuideArticles } from '@/domain/guideSearch';

function searchIds(query) {
  return searchGuideArticles(query).map(article => article.id);
}

describe('searchGuideArticles', () => {
  it.each([
    ['APHID', 'aphids'],
    ['greenfly', 'aphids'],
    ['oedema', 'edema'],
    ['yellow leaves', 'nutrient-deficiencies'],
    ['leaves, yellow?', 'nutrient-deficiencies'],
    ['  helmet  head ', 'stuck-seed-coats'],
    ['EC', 'coco-and-hydro'],
    ['potato', 'fungus-gnats'],
    ['Caribbean', 'pepper-weevil'],
  ])('for "%s" ranks %s first', (query, expectedId) => {
    expect(searchIds(query)[0]).toBe(expectedId);
  });

  it('ignores accents', () => {
    expect(searchIds('jalapeno')).toEqual(['when-to-sow', 'scoville-scale']);
  });

  it('ranks a title match above an earlier body match', () => {
    expect(searchIds('weevil')).toEqual(['pepper-weevil', 'flower-drop']);
  });

  it('matches only the start of a word', () => {
    expect(searchIds('ants')).toEqual(['aphids']);
  });

  it('requires every word of the query', () => {
    expect(searchIds('aphids chromatography')).toEqual([]);
  });
});

it.each(['chili', 'chilli'])('treats %j as a spelling of "chile"', query => {
  expect(searchIds(query)).toContain('scoville-scale');
});
