import { getBlockHtml } from '@/lib/blockHtml';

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

test('counts an entity and a line break as one character of the text', () => {
  const html = getBlockHtml({ kind: 'paragraph', html: 'A &amp; B<br><em>C</em>' });

  expect(html).toContain('<em><span data-start="6" data-end="7">C</span></em>');
});
