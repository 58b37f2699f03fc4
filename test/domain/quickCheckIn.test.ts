import {
  findExclusionReason,
  getDefaultCareSource,
} from '@/domain/quickCheckIn';

const FED_ONLY = { watered: false, fed: true };
const NO_CARE = { watered: false, fed: false };

describe('findExclusionReason', () => {
  it.each([
    [null, 'lastCare', '2026-08-15', FED_ONLY],
    [null, 'shared', '2026-08-15', null],
    ['nothingToRepeat', 'lastCare', '2026-08-15', null],
    ['nothingToRepeat', 'lastCare', '2026-08-15', NO_CARE],
    ['notStarted', 'lastCare', '2026-08-16', null],
    ['notStarted', 'shared', '2026-08-16', null],
  ])(
    'returns %s for careSource %s, startDate %s, lastCare %j',
    (expectedReason, careSource, startDate, lastCare) => {
      expect(
        findExclusionReason({ startDate, lastCare }, careSource, '2026-08-15')
      ).toBe(expectedReason);
    }
  );
});

describe('getDefaultCareSource', () => {
  it.each([
    ['lastCare', [{ lastCare: null }, { lastCare: FED_ONLY }]],
    ['shared', [{ lastCare: null }, { lastCare: NO_CARE }]],
  ])('returns %s for %j', (expectedSource, plants) => {
    expect(getDefaultCareSource(plants)).toBe(expectedSource);
  });
});
