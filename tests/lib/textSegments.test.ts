import fc from 'fast-check';
import { splitSentences } from '@/lib/highlights/sentences';
import { splitWords } from '@/lib/highlights/words';
import { LANGUAGES, type Language } from '@/lib/languages';
import { PROPERTY_OPTIONS, textArbitrary } from '@/tests/support/textArbitraries';

function getSegments(splitText: typeof splitSentences, text: string, language: Language) {
  return splitText(text, language).map(({ start, end }) => text.slice(start, end));
}

const graphemeSegmenter = new Intl.Segmenter('en', { granularity: 'grapheme' });

describe('splitWords', () => {
  test.each<[Language, string, string[]]>([
    ['en', '“Don’t go,” he said—at 3.30.', ['“Don’t', 'go,”', 'he', 'said—', 'at', '3.30.']],
    ['de', '„Größe“ der Tür', ['„Größe“', 'der', 'Tür']],
    ['ru', 'Всё было «тихо».', ['Всё', 'было', '«тихо».']],
    ['ar', 'كَانَ البابُ مغلقًا، لماذا؟', ['كَانَ', 'البابُ', 'مغلقًا،', 'لماذا؟']],
    [
      'ja',
      '灯台は暗く、「ランプ」が消えた。',
      ['灯台は', '暗く、', '「ランプ」', 'が', '消えた。'],
    ],
  ])('splits %s text into words with their punctuation', (language, text, expected) => {
    expect(getSegments(splitWords, text, language)).toEqual(expected);
  });
});

describe('splitSentences', () => {
  test.each<[Language, string, string[]]>([
    [
      'en',
      'Mr. Moore met D. B. Cooper. “Why?” he asked.',
      ['Mr. Moore met D. B. Cooper.', '“Why?” he asked.'],
    ],
    [
      'de',
      'Er kam am 26. Dezember. Niemand war da.',
      ['Er kam am 26. Dezember.', 'Niemand war da.'],
    ],
    ['ru', 'Пришёл И. Дятлов. Было тихо.', ['Пришёл И. Дятлов.', 'Было тихо.']],
    ['ar', 'أين هم؟ لا أحد يعلم.', ['أين هم؟', 'لا أحد يعلم.']],
    ['ja', '門は閉じていた。誰もいない。', ['門は閉じていた。', '誰もいない。']],
  ])('splits %s text into sentences', (language, text, expected) => {
    expect(getSegments(splitSentences, text, language)).toEqual(expected);
  });

  test('does not end a sentence at an Arabic initial', () => {
    const text = 'عنوانها «إفادة ج. حبقوق جيفسون».';

    expect(getSegments(splitSentences, text, 'ar')).toEqual([text]);
  });

  test('ends a sentence at the abbreviation that follows an Arabic year', () => {
    const sentences = ['وصل عام 1900 م.', 'لم يجد أحدًا.'];

    expect(getSegments(splitSentences, sentences.join(' '), 'ar')).toEqual(sentences);
  });
});

describe.each([
  ['words', splitWords],
  ['sentences', splitSentences],
])('%s of any text', (_, splitText) => {
  const languageArbitrary = fc.constantFrom(...LANGUAGES);

  test('hold every character but the spaces once, in order', () => {
    fc.assert(
      fc.property(textArbitrary, languageArbitrary, (text, language) => {
        const joinedText = getSegments(splitText, text, language).join('');

        expect(joinedText.replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
      }),
      PROPERTY_OPTIONS
    );
  });

  test('never split a surrogate pair or a combining sequence', () => {
    fc.assert(
      fc.property(textArbitrary, languageArbitrary, (text, language) => {
        const graphemeEdges = [...graphemeSegmenter.segment(text)].map(({ index }) => index);

        const edges = splitText(text, language).flatMap(({ start, end }) => [start, end]);

        expect([...graphemeEdges, text.length]).toEqual(expect.arrayContaining(edges));
      }),
      PROPERTY_OPTIONS
    );
  });
});
