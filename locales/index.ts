import type { ResourceKey } from 'i18next';
import type { Language } from '@/lib/languages';
import ar from './ar.json';
import de from './de.json';
import en from './en.json';
import ja from './ja.json';
import ru from './ru.json';

export const RESOURCES: Record<Language, { translation: ResourceKey }> = {
  ar: { translation: ar },
  de: { translation: de },
  en: { translation: en },
  ja: { translation: ja },
  ru: { translation: ru },
};
