import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { cultivarSchema } from '@/domain/cultivar';
import { CULTIVARS } from '@/domain/cultivarCatalog';
import { foldText } from '@/utils/text';

function listIdsWhere(predicate) {
  return CULTIVARS.filter(predicate).map(cultivar => cultivar.id);
}

function readCsv(path) {
  return parse(readFileSync(path), { columns: true });
}

describe('cultivars.json', () => {
  it('has 150 cultivars', () => {
    expect(CULTIVARS).toHaveLength(150);
  });

  it('matches cultivarSchema', () => {
    const result = cultivarSchema.strict().array().safeParse(CULTIVARS);

    expect(result.error).toBeUndefined();
  });

  it.each(['id', 'name', 'description', 'imageAsset'])(
    'has no duplicate %s',
    field => {
      const values = CULTIVARS.map(cultivar => cultivar[field]);

      expect(
        listIdsWhere(
          (cultivar, index) => values.indexOf(cultivar[field]) !== index
        )
      ).toEqual([]);
    }
  );

  it('derives each id from the name', () => {
    expect(
      listIdsWhere(
        ({ id, name }) => id !== foldText(name).replace(/[^a-z0-9]+/g, '-')
      )
    ).toEqual([]);
  });

  it('has no shuMin above shuMax', () => {
    expect(listIdsWhere(({ shuMin, shuMax }) => shuMin > shuMax)).toEqual([]);
  });

  it('has equal bounds only at 0 SHU', () => {
    expect(
      listIdsWhere(({ shuMin, shuMax }) => shuMin === shuMax && shuMax > 0)
    ).toEqual([]);
  });

  it('quotes no Scoville figure in a description', () => {
    expect(
      listIdsWhere(({ description }) =>
        /SHU|Scoville|million|\d,\d{3}/.test(description)
      )
    ).toEqual([]);
  });

  it.each(['traits', 'colors', 'aliases'])('repeats no item in %s', field => {
    expect(
      listIdsWhere(
        cultivar => new Set(cultivar[field]).size < cultivar[field].length
      )
    ).toEqual([]);
  });

  it.each([
    ['Early', 'daysToMaturity', 0, 70],
    ['Long season', 'daysToMaturity', 100, Infinity],
    ['Tiny pods', 'podLengthCm', 0, 2.5],
    ['Long pods', 'podLengthCm', 15, Infinity],
  ])(
    'gives the trait "%s" only for %s from %d to %d',
    (trait, field, min, max) => {
      expect(
        listIdsWhere(
          cultivar =>
            cultivar.traits.includes(trait) &&
            (cultivar[field] < min || cultivar[field] > max)
        )
      ).toEqual([]);
    }
  );
});

describe('cultivar-sources.csv', () => {
  const sourceRows = readCsv('docs/cultivar-sources.csv');

  it('has one row for each cultivar', () => {
    expect(sourceRows.map(row => row.id)).toEqual(
      CULTIVARS.map(cultivar => cultivar.id)
    );
  });

  it('cites only sources that have a location', () => {
    const knownSources = readCsv('docs/source-locations.csv').map(
      row => row.source
    );

    const unknownSources = sourceRows
      .flatMap(row => row.sources.split(';'))
      .filter(source => !knownSources.includes(source));

    expect(unknownSources).toEqual([]);
  });
});
