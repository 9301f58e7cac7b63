import type { LucideIcon } from 'lucide-react-native';
import type { SharedValue } from 'react-native-reanimated';
import type { ColorName } from '@/lib/colors';
import type { ChapterPosition } from '@/lib/readingPosition';
import type { CaseDetail, ChapterSummary } from '@/types/api';

/** One entry of the title section's action row or of one of the reader's bars. */
export type ReaderAction = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorName;
  isFilled?: boolean;
  isDirectional?: boolean;
};

/** The reader's position, independent of how the chapter is laid out. */
export type PositionController = {
  chapterIndex: number;
  /** Changes whenever the page must move to `getOffset()`. */
  jumpKey: string;
  /** The current offset, for controls that follow it without rendering the page. */
  liveOffset: SharedValue<number>;
  getOffset: () => number;
  /** Records that the reader moved the page to `offset`. */
  trackOffset: (offset: number) => void;
  /** Moves the page to `position` at the reader's request. */
  jumpTo: (position: ChapterPosition) => void;
};

/** The offer to jump to a later chapter, which the account has reached before. */
export type ContinueOffer = { chapterIndex: number; onAccept: () => void; onDecline: () => void };

/** What the scroll layout and the spread layout both receive. */
export type ReaderLayoutProps = {
  caseDetail: CaseDetail;
  chapterSummary: ChapterSummary;
  position: PositionController;
  titleActions: ReaderAction[];
  topBarActions: ReaderAction[];
  barActions: ReaderAction[];
  continueOffer: ContinueOffer | null;
};
