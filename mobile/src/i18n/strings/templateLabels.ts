import type { TemplateLabels } from '../../domain/templates/templateShapes';
import { defineStrings } from '../defineStrings';

export const templateLabels = defineStrings<TemplateLabels>({
  en: {
    source: 'SOURCE',
    reviewed: 'REVIEWED',
    question: 'QUESTION',
    solution: 'SOLUTION',
    reason: 'WHY I MISSED IT',
    passage: 'PASSAGE',
    notes: 'NOTES',
  },
  ko: {
    source: '출처',
    reviewed: '복습',
    question: '문제',
    solution: '풀이',
    reason: '틀린 이유',
    passage: '지문',
    notes: '지문 분석',
  },
});
