import type { ReactNode } from 'react';
import type { WritingDirection } from '@/lib/languages';

/** A horizontal pager that fills its parent. Mount it anew when `pageCount` or its width changes. */
export type PagerProps = {
  index: number;
  pageCount: number;
  /** With `rtl`, the next page comes from the left. */
  direction: WritingDirection;
  /** Called only for the page at `index` and its neighbors. */
  renderPage: (index: number) => ReactNode;
  /** Called for a swipe, not for a change of `index`. */
  onIndexChange: (index: number) => void;
};
