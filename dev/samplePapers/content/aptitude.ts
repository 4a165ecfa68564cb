import { createQuestion, type SamplePaper } from '../samplePaper';

export const dataInterpretation: SamplePaper = {
  id: 'sample-psat-data',
  title: '샘플 PSAT 자료해석',
  subject: '자료해석영역',
  language: 'ko',
  category: 'psat',
  year: 2025,
  durationMinutes: 10,
  questions: [
    createQuestion('다음 자료에서 대출 권수의 증가율이 가장 높은 도서관은?', ['A', 'B', 'C', 'D', 'E'], 3, {
      boxedText: 'A: 200권 → 240권\nB: 500권 → 575권\nC: 120권 → 156권\nD: 400권 → 500권\nE: 300권 → 330권',
    }),
    createQuestion('20명의 평균이 70점, 다른 30명의 평균이 80점일 때 전체 평균은?', [73, 74, 75, 76, 77], 4),
    createQuestion('지수가 100에서 20% 오른 뒤 다시 20% 내렸을 때의 값은?', [96, 98, 100, 102, 104], 1),
    createQuestion('전체 예산의 15%가 45억 원일 때, 전체 예산(억 원)은?', [150, 200, 250, 275, 300], 5),
    createQuestion('취업자가 570명, 실업자가 30명인 지역의 실업률은?', ['3%', '5%', '6%', '8%', '10%'], 2),
  ],
};

export const verbalLogic: SamplePaper = {
  ...dataInterpretation,
  id: 'sample-psat-logic',
  title: '샘플 PSAT 언어논리',
  subject: '언어논리영역',
  year: 2024,
  questions: [
    createQuestion(
      '다음 진술이 모두 참일 때 반드시 참인 것은?',
      ['갑은 참석한다.', '을은 참석한다.', '갑은 참석하지 않는다.', '두 명이 참석한다.', '한 명만 참석한다.'],
      3,
      { boxedText: '○ 갑이 참석하면 을도 참석한다.\n○ 을이 참석하면 병도 참석한다.\n○ 병은 참석하지 않는다.' },
    ),
    createQuestion(
      '“모든 위원이 찬성했다.”의 부정은?',
      [
        '모든 위원이 반대했다.',
        '찬성하지 않은 위원이 있다.',
        '찬성한 위원이 있다.',
        '한 위원만 찬성했다.',
        '반대한 위원이 없다.',
      ],
      2,
    ),
    createQuestion('A~E가 다음 조건에 따라 한 명씩 발표할 때, 세 번째 발표자는?', ['A', 'B', 'C', 'D', 'E'], 1, {
      boxedText:
        '○ C가 가장 먼저 발표한다.\n○ B는 A 바로 다음에 발표한다.\n○ D는 A보다 먼저, E는 B보다 나중에 발표한다.',
    }),
    createQuestion('다음 논증의 오류는?', ['순환 논증', '인신공격', '흑백 논리', '권위에의 호소', '성급한 일반화'], 5, {
      boxedText: '이 마을에서 만난 두 사람은 모두 농부였다. 그러므로 이 마을 사람은 모두 농부이다.',
    }),
  ],
};
