import type { ResourceKey } from 'i18next';
import type { Language } from '@/lib/languages';
import { ar } from './ar';
import { de } from './de';
import { en } from './en';
import { ja } from './ja';
import { ru } from './ru';

export const RESOURCES: Record<Language, { translation: ResourceKey }> = {
  ar: { translation: ar },
  de: { translation: de },
  en: { translation: en },
  ja: { translation: ja },
  ru: { translation: ru },
};
