import { useMemo } from 'react';
import { usePreferences } from '@/hooks/usePreferences';
import type { Language } from '@/lib/languages';
import { getPageStyle, type PageStyle } from '@/lib/pageStyle';

/** Returns a stable style for content in `language`, from the reader's preferences. */
export function usePageStyle(language: Language): PageStyle {
  const { textSize, lineSpacing, pageTheme } = usePreferences();
  return useMemo(
    () => getPageStyle({ textSize, lineSpacing, pageTheme }, language),
    [textSize, lineSpacing, pageTheme, language]
  );
}
