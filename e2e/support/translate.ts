import { test } from '@playwright/test';
import type { ParseKeys } from 'i18next';
import { i18n } from '@/lib/i18n';

/** Returns the app's string in the language of the running Playwright project. */
export function translate(key: ParseKeys, values: Record<string, string | number> = {}): string {
  return i18n.t(key, { ...values, lng: test.info().project.use.locale });
}
