import { router } from 'expo-router';
import type { Highlight } from '@/types/api';

/** A screen that a link opened has no history, so it goes back to Home. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

export function openCase(caseId: string): void {
  router.push({ pathname: '/case/[caseId]', params: { caseId } });
}

export function openCaseFile(caseId: string): void {
  router.push({ pathname: '/case/[caseId]/file', params: { caseId } });
}

export function openVerdict(caseId: string): void {
  router.push({ pathname: '/case/[caseId]/verdict', params: { caseId } });
}

export function openHighlight({ id, caseId, chapterIndex }: Highlight): void {
  router.push({
    pathname: '/case/[caseId]',
    params: { caseId, chapter: chapterIndex, highlight: id },
  });
}

export function openPlayer(): void {
  router.push('/player');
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
  router.push({ pathname: '/paywall', params: caseId ? { caseId } : {} });
}
