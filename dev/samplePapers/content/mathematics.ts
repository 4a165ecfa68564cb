import { createQuestion, type SamplePaper } from '../samplePaper';

export const mathematics: SamplePaper = {
  id: 'sample-mathematics',
  title: '샘플 수능 수학',
  subject: '수학 영역',
  language: 'ko',
  category: 'csat',
  year: 2026,
  durationMinutes: 30,
  questions: [
    createQuestion('2³ × 4² ÷ 8의 값은?', [4, 8, 16, 32, 64], 3, { points: 2 }),
    createQuestion('함수 f(x) = x³ − 2x + 5에 대하여 f′(2)의 값은?', [7, 8, 9, 10, 11], 4, { points: 2 }),
    createQuestion('제2항이 5, 제5항이 14인 등차수열의 제10항은?', [26, 29, 32, 35, 38], 2, { points: 3 }),
    createQuestion('log₂ 24 − log₂ 3 + log₃ 9의 값은?', [1, 2, 3, 4, 5], 5, { points: 3 }),
    createQuestion(
      '그림과 같이 직선 A: y = x와 곡선 B: y = x²으로 둘러싸인 부분의 넓이는?',
      ['1/6', '1/4', '1/3', '1/2', '2/3'],
      1,
      { points: 3, curves: { A: (x) => x / 1.25, B: (x) => x * x } },
    ),
    createQuestion('함수 f(x) = x³ − 3x + a의 극댓값이 7일 때, 극솟값은? (단, a는 상수이다.)', [1, 2, 3, 4, 5], 3, {
      points: 4,
    }),
    createQuestion('첫째항이 3, 공비가 2인 등비수열의 첫째항부터 제6항까지의 합을 구하시오.', [], 189, { points: 3 }),
    createQuestion('함수 f(x) = x² − 6x + 9의 최솟값을 구하시오.', [], 0, { points: 3 }),
    createQuestion('다항함수 f(x)가 다음 조건을 만족시킬 때, f(3)의 값을 구하시오.', [], 38, {
      points: 4,
      boxedText: '(가) 모든 실수 x에 대하여 f′(x) = 3x² + 2x\n(나) f(1) = 4',
    }),
    createQuestion('방정식 x + y + z = 8을 만족시키는 음이 아닌 정수의 순서쌍 (x, y, z)의 개수를 구하시오.', [], 45, {
      points: 4,
    }),
  ],
};

export const algebra: SamplePaper = {
  id: 'sample-algebra',
  title: 'Sample Mock Test: Algebra',
  subject: 'Algebra',
  language: 'en',
  category: 'mock',
  year: 2025,
  durationMinutes: 10,
  questions: [
    createQuestion('If 3x − 7 = 11, what is x?', [4, 5, 6, 7, 8], 3),
    createQuestion('What is the sum of the roots of x² − 9x + 14 = 0?', [2, 5, 7, 9, 14], 4),
    createQuestion('What is the gradient of the line through (1, 2) and (4, 14)?', [4, 5, 6, 8, 12], 1),
    createQuestion('If x + y = 10 and x − y = 4, what is xy?', [16, 21, 24, 25, 40], 2),
    createQuestion('What is the remainder when x³ + 2x + 1 is divided by x − 2?', [1, 5, 9, 11, 13], 5),
    createQuestion('How many integers satisfy x² − 2x − 8 < 0?', [3, 4, 5, 6, 7], 3),
  ],
};
