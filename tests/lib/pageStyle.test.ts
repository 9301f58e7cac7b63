import { getBlockHtml } from '@/lib/blockHtml';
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

describe('getBlockHtml', () => {
  test('keeps the emphasis of a paragraph', () => {
    const html = getBlockHtml({ kind: 'paragraph', html: 'The <em>Hesperus</em>' });

    expect(html).toBe(
      '<div class="paragraph"><span data-start="0" data-end="4">The </span>' +
        '<em><span data-start="4" data-end="12">Hesperus</span></em></div>'
    );
  });

  test('underlines the emphasis of a file note', () => {
    const html = getBlockHtml({ kind: 'file_note', html: 'The <em>Hesperus</em>' });

    expect(html).toBe(
      '<div class="file_note"><span data-start="0" data-end="4">The </span>' +
        '<u><span data-start="4" data-end="12">Hesperus</span></u></div>'
    );
  });
});
