// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance, type i18n, type ResourceLanguage } from 'i18next';
import type { Language } from '../domain/settings';
import * as stringsByArea from './strings';

export type EnglishStrings = { [Area in keyof typeof stringsByArea]: (typeof stringsByArea)[Area]['en'] };

function collectStrings(language: Language): ResourceLanguage {
  const entries = Object.entries(stringsByArea).map(([area, strings]) => [area, strings[language]]);
  return { translation: Object.fromEntries(entries) };
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: collectStrings('en'), ko: collectStrings('ko') },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
