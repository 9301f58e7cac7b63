import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { PositionController } from '@/hooks/reader/useReadingPosition';
import type { ColorName } from '@/lib/colors';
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

/** What the scroll layout and the spread layout both receive. */
export type ReaderLayoutProps = {
  caseDetail: CaseDetail;
  chapterSummary: ChapterSummary;
  position: PositionController;
  titleActions: ReaderAction[];
  topBarActions: ReaderAction[];
  barActions: ReaderAction[];
  /** Floats above the bottom bar. */
  prompt: ReactNode;
};
