import type { EnglishStrings } from './createI18n';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: EnglishStrings };
  }
}
