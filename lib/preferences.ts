import { DEFAULT_LANGUAGE } from '@/lib/languages';
import type { Preferences } from '@/types/api';

export const MIN_TEXT_SIZE = 14;
export const MAX_TEXT_SIZE = 28;
export const LINE_SPACINGS = ['compact', 'regular', 'relaxed'] as const;
export const PAGE_THEMES = ['charcoal', 'black', 'sepia'] as const;

export const DEFAULT_PREFERENCES: Preferences = {
  language: DEFAULT_LANGUAGE,
  textSize: 18,
  lineSpacing: 'regular',
  pageTheme: 'charcoal',
  alertsOn: false,
};
