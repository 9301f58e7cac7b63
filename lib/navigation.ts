import { router } from 'expo-router';
import type { ChapterPosition } from '@/lib/readingPosition';
import type { Highlight } from '@/types/api';

/** A screen that a link opened has no history, so it goes back to Home. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

/** Opens the Library with every case, also if a search was left open there. */
export function openLibrary(): void {
  const href = { pathname: '/library', params: { openedAt: Date.now() } } as const;
  if (router.canDismiss()) {
    router.dismissTo(href);
  } else {
    router.navigate(href);
  }
}

/** Unlike `router.push`, `router.navigate` opens one screen for a double tap. */
export function openCase(caseId: string): void {
  router.navigate({ pathname: '/case/[caseId]', params: { caseId } });
}

export function openCaseFile(caseId: string): void {
  router.navigate({ pathname: '/case/[caseId]/file', params: { caseId } });
}

export function openVerdict(caseId: string): void {
  router.navigate({ pathname: '/case/[caseId]/verdict', params: { caseId } });
}

export function openHighlight({ id, caseId, chapterIndex }: Highlight): void {
  router.navigate({
    pathname: '/case/[caseId]',
    params: { caseId, chapter: chapterIndex, highlight: id },
  });
}

export function openPlayer(): void {
  router.navigate('/player');
}

/** Opens the reader at the stored position, also if it is mounted and has moved since. */
export function returnToReader(caseId: string, chapterIndex: number): void {
  router.dismissTo({
    pathname: '/case/[caseId]',
    params: { caseId, chapter: chapterIndex, openedAt: Date.now() },
  });
}

/** With `caseId`, the Paywall also offers the weekly unlock for that case. */
export function openPaywall(caseId?: string): void {
  router.navigate({ pathname: '/paywall', params: caseId ? { caseId } : {} });
}

/** Opens a Paywall that plays the case from `position` once the account has full access to it. */
export function openListenPaywall(caseId: string, position: ChapterPosition): void {
  router.navigate({
    pathname: '/paywall',
    params: { caseId, listenChapter: position.chapterIndex, listenOffset: position.offset },
  });
}
