import { parseGuideLink } from '@/domain/guideLink';

describe('parseGuideLink', () => {
  it.each([
    ['guide:root-rot', { scheme: 'guide', targetId: 'root-rot' }],
    ['cultivar:jalapeno', { scheme: 'cultivar', targetId: 'jalapeno' }],
  ])('parses %s', (href, expectedLink) => {
    expect(parseGuideLink(href)).toEqual(expectedLink);
  });

  it.each(['https://example.com', 'root-rot', 'guide:'])('rejects %s', href => {
    expect(() => parseGuideLink(href)).toThrow(
      'is neither guide:<id> nor cultivar:<id>'
    );
  });
});
