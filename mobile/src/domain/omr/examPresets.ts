export const EXAM_PRESETS = [
  { id: 'csatKorean', questionCount: 45, durationMinutes: 80, numericQuestionNumbers: [] },
  {
    id: 'csatMathematics',
    questionCount: 30,
    durationMinutes: 100,
    numericQuestionNumbers: [16, 17, 18, 19, 20, 21, 22, 29, 30],
  },
  { id: 'csatEnglish', questionCount: 45, durationMinutes: 70, numericQuestionNumbers: [] },
  { id: 'csatInquiry', questionCount: 20, durationMinutes: 30, numericQuestionNumbers: [] },
  { id: 'koreanHistory', questionCount: 50, durationMinutes: 80, numericQuestionNumbers: [] },
  { id: 'psat', questionCount: 40, durationMinutes: 90, numericQuestionNumbers: [] },
] as const;

export type ExamPreset = (typeof EXAM_PRESETS)[number];
