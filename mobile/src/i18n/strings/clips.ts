import { defineStrings } from '../defineStrings';

export const clips = defineStrings({
  en: {
    sourcePage: '{{title}} · p. {{pageNumber}}',
    questionNumber: 'No. {{questionNumber}}',
  },
  ko: {
    sourcePage: '{{title}} · {{pageNumber}}쪽',
    questionNumber: '{{questionNumber}}번',
  },
});
