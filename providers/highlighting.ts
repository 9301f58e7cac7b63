import { createContext } from 'react';
import type { TextSpan } from '@/lib/highlights/spans';
import type { TextRange } from '@/lib/highlights/textRange';
import type { Language } from '@/lib/languages';
import type { Block } from '@/types/api';

/** Both functions keep their identity, so that they never render a block again. */
export type SpanHandlers = {
  onPress: (span: TextSpan) => void;
  onLongPress: (span: TextSpan) => void;
};

/** What every `BlockText` of a chapter draws. It holds text offsets only, so any layout can use it. */
export type TextMarks = {
  language: Language;
  /** Keyed by the block's `textStart`. */
  highlightsByBlock: Map<number, TextRange[]>;
  selection: TextRange | null;
  /** The blocks whose touch targets are words. The others have sentences. */
  wordBlocks: Set<Block>;
  handlers: SpanHandlers;
};

export const TextMarksContext = createContext<TextMarks | null>(null);
