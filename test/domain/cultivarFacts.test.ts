import { formatMaturity, getMaturityNote } from '@/domain/cultivarFacts';

describe('formatMaturity', () => {
  it.each([
    [95, 'About 95 days'],
    [null, '—'],
  ])('formats %p as %p', (daysToMaturity, expectedText) => {
    expect(formatMaturity({ daysToMaturity })).toBe(expectedText);
  });
});

describe('getMaturityNote', () => {
  it('says that the days count from transplant', () => {
    expect(getMaturityNote({ species: 'chinense' })).toBe(
      'Days to maturity are approximate and count from transplant.'
    );
  });

  it('mentions the unripe harvest for annuum', () => {
    expect(getMaturityNote({ species: 'annuum' })).toContain(
      'first unripe pods'
    );
  });
});
