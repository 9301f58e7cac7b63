import { getPageStyle } from '@/lib/pageStyle';

describe('getPageStyle', () => {
  test('sets the default text at 18 on 30', () => {
    const preferences = { textSize: 18, lineSpacing: 'regular', pageTheme: 'charcoal' } as const;

    expect(getPageStyle(preferences, 'en')).toMatchObject({ fontSize: 18, lineHeight: 30 });
  });

  test.each(['ar', 'ja'] as const)('keeps a line height ratio of 1.9 in %s', (language) => {
    const preferences = { textSize: 14, lineSpacing: 'compact', pageTheme: 'black' } as const;

    expect(getPageStyle(preferences, language).lineHeight / 14).toBeGreaterThanOrEqual(1.9);
  });
});
