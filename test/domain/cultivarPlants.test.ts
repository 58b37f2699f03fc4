import { listCultivarPlants } from '@/domain/cultivarPlants';

function buildPlant(nickname, overrides = {}) {
  return { nickname, cultivarId: 'jalapeno', archived: false, ...overrides };
}

function listNicknames(plants) {
  return listCultivarPlants(plants, 'jalapeno').map(plant => plant.nickname);
}

describe('listCultivarPlants', () => {
  it('omits plants of other cultivars', () => {
    const plants = [
      buildPlant('Joe'),
      buildPlant('Tom', { cultivarId: 'cayenne' }),
    ];

    expect(listNicknames(plants)).toEqual(['Joe']);
  });

  it('sorts nicknames in natural order', () => {
    const plants = [buildPlant('Joe 10'), buildPlant('Joe 2')];

    expect(listNicknames(plants)).toEqual(['Joe 2', 'Joe 10']);
  });

  it('sorts archived plants last', () => {
    const plants = [buildPlant('Abe', { archived: true }), buildPlant('Zoe')];

    expect(listNicknames(plants)).toEqual(['Zoe', 'Abe']);
  });
});
