import { createQuestion, type SamplePaper } from '../samplePaper';

export const advancedHistory: SamplePaper = {
  id: 'sample-history-advanced',
  title: '샘플 한국사 (심화)',
  subject: '한국사 (심화)',
  language: 'ko',
  category: 'koreanHistory',
  year: 2026,
  durationMinutes: 8,
  questions: [
    createQuestion('다음 정책을 시행한 고려의 왕은?', ['태조', '광종', '성종', '현종', '공민왕'], 2, {
      boxedText: '노비안검법을 실시하고, 쌍기의 건의를 받아들여 과거제를 도입하였다.',
    }),
    createQuestion('전성기에 해동성국이라 불린 나라는?', ['부여', '백제', '가야', '발해', '고려'], 4),
    createQuestion(
      '공납을 토지 결수에 따라 쌀 등으로 내게 한 제도는?',
      ['대동법', '균역법', '과전법', '호패법', '직전법'],
      1,
    ),
    createQuestion(
      '다음 내용을 추진한 개혁은?',
      ['광무개혁', '을미개혁', '제1차 갑오개혁', '조광조의 개혁', '흥선 대원군의 개혁'],
      3,
      { boxedText: '군국기무처가 과거제와 공사 노비 제도를 폐지하였다.' },
    ),
    createQuestion(
      '1940년 대한민국 임시 정부가 충칭에서 창설한 군대는?',
      ['별기군', '북로 군정서', '대한 독립군', '조선 의용대', '한국광복군'],
      5,
    ),
  ],
};

export const basicHistory: SamplePaper = {
  ...advancedHistory,
  id: 'sample-history-basic',
  title: '샘플 한국사 (기본)',
  subject: '한국사 (기본)',
  year: 2025,
  questions: [
    createQuestion('빗살무늬 토기를 처음 만든 시대는?', ['구석기 시대', '신석기 시대', '청동기 시대', '철기 시대'], 2),
    createQuestion('도읍을 국내성에서 평양으로 옮긴 고구려의 왕은?', ['고국천왕', '미천왕', '소수림왕', '장수왕'], 4),
    createQuestion('훈민정음을 창제한 왕은?', ['태종', '세조', '세종', '정조'], 3),
    createQuestion('귀주에서 거란군을 크게 물리친 인물은?', ['강감찬', '을지문덕', '이순신', '최무선'], 1),
    createQuestion('정조 때 거중기를 이용하여 쌓은 성은?', ['남한산성', '공산성', '수원 화성', '진주성'], 3),
  ],
};
