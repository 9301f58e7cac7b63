import type { Language } from '@/lib/languages';
import type { Release } from '@/lib/schedule';

export type LastReadCase = {
  caseId: string;
  title: string;
  chapterNumber: number;
  percent: number;
};

/** Enough to compute a widget's content at any later time, without the app or a network. */
export type WidgetData = {
  language: Language;
  /** Oldest first, with times on the device clock. */
  releases: Release[];
  lastReadCase: LastReadCase | null;
};

/** Translated text. It holds no null, which iOS cannot store in a property list. */
export type WidgetContent = {
  /** The target of a widget that has one touch area. */
  url: string;
  release: { overline: string; message: string; url: string } & (
    { state: 'countdown'; releaseTime: number } | { state: 'justReleased' | 'nothingScheduled' }
  );
  reading: { overline: string; title: string; detail: string; fraction: number; url: string };
};

export type WidgetService = {
  updateWidgets: (data: WidgetData) => Promise<void>;
};
