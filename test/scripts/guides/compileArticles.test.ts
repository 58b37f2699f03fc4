import { compileArticle } from '@/scripts/guides/compileArticles';

const TEXT = `---
title: Earwigs
summary: Ragged holes
imageDescription: An earwig on a leaf
keywords: [pincers]
facts:
  Type: Insect
  Active: At night
  First step: Set a trap
related: [aphids]
---

Look after dark.
`;

function compileSource(overrides = {}) {
  return compileArticle({
    category: 'pests',
    fileName: '18-earwigs.md',
    text: TEXT,
    ...overrides,
  });
}

describe('compileArticle', () => {
  it('converts a source to an article', () => {
    expect(compileSource()).toEqual({
      id: 'earwigs',
      category: 'pests',
      title: 'Earwigs',
      summary: 'Ragged holes',
      imageDescription: 'An earwig on a leaf',
      keywords: ['pincers'],
      facts: [
        { label: 'Type', value: 'Insect' },
        { label: 'Active', value: 'At night' },
        { label: 'First step', value: 'Set a trap' },
      ],
      relatedIds: ['aphids'],
      bodyMarkdown: 'Look after dark.',
      pestTag: 'earwigs',
    });
  });

  it('sets no pestTag outside the pests category', () => {
    expect(compileSource({ category: 'feeding' }).pestTag).toBeNull();
  });

  it('binds a number to its unit with a no-break space', () => {
    const text = TEXT.replace('Look after dark.', 'Keep at 25 °C indoors.');

    expect(compileSource({ text }).bodyMarkdown).toBe(
      'Keep at 25\u00a0°C indoors.'
    );
  });

  it('accepts CRLF line endings', () => {
    expect(compileSource({ text: TEXT.replaceAll('\n', '\r\n') }).title).toBe(
      'Earwigs'
    );
  });

  it.each([
    [
      'a file name without an order prefix',
      { fileName: 'earwigs.md' },
      '<NN>-<id>.md',
    ],
    ['text without front matter', { text: 'Look after dark.' }, 'front matter'],
    [
      'an unknown front matter key',
      { text: TEXT.replace('keywords', 'tags') },
      'tags',
    ],
    [
      'fewer than three facts',
      { text: TEXT.replace('  Type: Insect\n', '') },
      'facts',
    ],
  ])('rejects %s', (_name, overrides, expectedMessage) => {
    expect(() => compileSource(overrides)).toThrow(expectedMessage);
  });
});
