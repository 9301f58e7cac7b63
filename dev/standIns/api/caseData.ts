import type {
  Block,
  CaseAccess,
  CaseDetail,
  Chapter,
  Illustration,
  Schedule,
  StrokeData,
} from '@/types/api';

/** A Monday, 3 days and 12 hours before the next release. */
export const SERVER_TIME = '2027-01-11T12:00:00.000Z';
export const NEXT_RELEASE_AT = '2027-01-15T00:00:00.000Z';

export const SCHEDULE: Schedule = {
  serverTime: SERVER_TIME,
  nextReleaseAt: NEXT_RELEASE_AT,
  upcomingReleaseTimes: [NEXT_RELEASE_AT],
  nextCaseNumber: 3,
};

export const STROKE_DATA: StrokeData = {
  width: 600,
  height: 400,
  paths: [{ d: 'M0 0L600 0', color: '#F4EFE7', strokeWidth: 2, opacity: 1, length: 600 }],
};

const ILLUSTRATION: Illustration = {
  strokesUrl: '/media/lighthouse.json',
  imageUrl: '/media/lighthouse.webp',
  thumbnailUrl: '/media/lighthouse-thumbnail.webp',
  width: 600,
  height: 400,
  alt: 'A lighthouse on a cliff',
  caption: 'The light on Eilean Mòr',
};

const FREE_CHAPTER_COUNT = 2;

function createBlocks(chapterNumber: number): Block[] {
  const contents: [Block['kind'], string][] = [
    ['paragraph', `The first paragraph of chapter ${chapterNumber}.`],
    ['file_note', `A file note in chapter ${chapterNumber}.`],
    ['illustration', ''],
    ['paragraph', `The last paragraph of chapter ${chapterNumber}.`],
  ];
  let nextTextStart = 0;
  return contents.map(([kind, text]) => {
    const textStart = nextTextStart;
    nextTextStart += text.length + 1;
    const illustrationIndex = kind === 'illustration' ? 0 : null;
    return { kind, html: text, text, textStart, listMarker: null, illustrationIndex };
  });
}

function createChapters(caseId: string, titles: string[]): Chapter[] {
  return titles.map((title, index) => {
    const body = createBlocks(index + 1);
    return {
      id: `${caseId}-chapter-${index + 1}`,
      caseId,
      index,
      language: 'en',
      revision: 1,
      title,
      textLength: body.map((block) => block.text).join('\n').length,
      body,
      fileNotes: body
        .filter((block) => block.kind === 'file_note')
        .map(({ textStart, text }) => ({ anchor: textStart, text })),
      illustrations: [ILLUSTRATION],
    };
  });
}

export const CHAPTERS: Chapter[] = [
  ...createChapters('weekly-case', ['No Answer', 'The West Landing', 'The Report', 'The Legend']),
  ...createChapters('older-case', ['Adrift', 'The Cargo', 'The Inquiry']),
];

function createCase(
  fields: Pick<
    CaseDetail,
    'id' | 'slug' | 'number' | 'title' | 'location' | 'year' | 'releaseAt' | 'access'
  >
): CaseDetail {
  const chapters = CHAPTERS.filter((chapter) => chapter.caseId === fields.id).map(
    ({ id, index, title, textLength }) => ({
      id,
      index,
      title,
      textLength,
      readingMinutes: 3,
      isLocked: false,
    })
  );
  return {
    ...fields,
    language: 'en',
    isFallback: false,
    revision: 1,
    chapterCount: chapters.length,
    readingMinutes: 3 * chapters.length,
    cover: { thumbnailUrl: ILLUSTRATION.thumbnailUrl, imageUrl: ILLUSTRATION.imageUrl },
    summary: `A summary of ${fields.title}.`,
    contentNote: 'This case describes deaths at sea.',
    credits: 'Story and drawings are model-made.',
    coverIllustration: ILLUSTRATION,
    freeChapterCount: FREE_CHAPTER_COUNT,
    chapters,
    verdictQuestion: 'What happened?',
    verdictOptions: [
      { id: `${fields.id}-option-1`, label: 'An accident' },
      { id: `${fields.id}-option-2`, label: 'A quarrel' },
    ],
    sources: [{ title: 'Official report', publisher: 'National archive', url: null }],
    audioLanguages: ['en'],
  };
}

export const WEEKLY_CASE = createCase({
  id: 'weekly-case',
  slug: 'flannan-isles',
  number: 2,
  title: 'The Dark Light',
  location: 'Flannan Isles',
  year: 1900,
  releaseAt: '2027-01-08T00:00:00.000Z',
  access: { badge: 'open', hasFullAccess: true, fullAccessUntil: NEXT_RELEASE_AT },
});

export const OLDER_CASE = createCase({
  id: 'older-case',
  slug: 'mary-celeste',
  number: 1,
  title: 'The Mary Celeste',
  location: 'North Atlantic',
  year: 1872,
  releaseAt: '2027-01-01T00:00:00.000Z',
  access: { badge: 'premium', hasFullAccess: false, fullAccessUntil: null },
});

/** As a free account receives them, newest first. */
export const ACCOUNT_CASES = [WEEKLY_CASE, OLDER_CASE];

const GUEST_ACCESS: CaseAccess = {
  badge: 'free_preview',
  hasFullAccess: false,
  fullAccessUntil: null,
};

export const GUEST_CASES: CaseDetail[] = ACCOUNT_CASES.map((caseDetail) => ({
  ...caseDetail,
  access: GUEST_ACCESS,
  chapters: caseDetail.chapters.map((chapter) => ({
    ...chapter,
    isLocked: chapter.index >= FREE_CHAPTER_COUNT,
  })),
}));

export const GUEST_CHAPTERS = CHAPTERS.filter((chapter) => chapter.index < FREE_CHAPTER_COUNT);
