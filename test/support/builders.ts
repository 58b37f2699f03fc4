export function buildPlantInput(overrides = {}) {
  return {
    nickname: 'Big Red',
    cultivarId: 'carolina-reaper',
    cultivarText: null,
    medium: 'coco',
    mediumOther: null,
    location: 'Greenhouse',
    stage: 'seedling',
    startDate: '2026-03-01',
    notes: '',
    ...overrides,
  };
}

export function buildCheckInInput(overrides = {}) {
  return {
    date: '2026-08-15',
    watered: true,
    waterMl: null,
    fed: false,
    feedName: null,
    feedStrength: null,
    flowersOpen: null,
    fruitSetCount: null,
    ripeningCount: null,
    pestTags: [],
    pestNotes: '',
    notes: '',
    ...overrides,
  };
}

export function buildHarvestInput(overrides = {}) {
  return {
    date: '2026-08-15',
    count: 10,
    weightG: 100,
    tastingNotes: '',
    heatRating: null,
    ...overrides,
  };
}
