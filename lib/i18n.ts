// Hermes has no Intl.PluralRules, and without it i18next picks wrong Arabic and Russian forms.
import 'intl-pluralrules';
import { createInstance, type FormatterModule } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { isolateText } from '@/lib/bidi';
import { DEFAULT_LANGUAGE, getWritingDirection, isLanguage } from '@/lib/languages';
import { formatNumber } from '@/lib/numbers';
import { RESOURCES } from '@/locales';

/** Formats every interpolated value. The only named format is `{{value, number}}`. */
const formatter: FormatterModule = {
  type: 'formatter',
  init: () => {},
  add: () => {},
  addCached: () => {},
  format: (value, formatName, languageCode) => {
    const language = isLanguage(languageCode) ? languageCode : DEFAULT_LANGUAGE;
    const text = formatName === 'number' ? formatNumber(value, language) : value;
    return getWritingDirection(language) === 'rtl' ? isolateText(text) : text;
  },
};

export const i18n = createInstance().use(formatter).use(initReactI18next);

void i18n.init({
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  resources: RESOURCES,
  initAsync: false,
  // React Native renders strings as text, so there is no markup to escape.
  interpolation: { escapeValue: false, alwaysFormat: true },
});
