import type { Book, BookSection } from '../book';

export const koreanHistory: Book = {
  title: '한국사 개념 완성',
  coverSubtitle: '흐름으로 읽는 기본서',
  color: '#9A3412',
  chapters: [
    {
      title: '1단원 · 고려',
      sections: [
        {
          title: '왕권의 강화',
          handwrittenNote: '광종, 성종 구분하기!',
          blocks: [
            '태조는 호족과 혼인 관계를 맺어 그들을 포섭하는 한편, ==사심관 제도와 기인 제도==로 호족을 견제하였다.',
            '광종은 [[노비안검법]]을 실시하여 호족의 경제 기반을 약화하였다. 또 __쌍기의 건의로 과거제를 도입__하여 새로운 관리를 뽑았다.',
            '성종은 [[최승로]]의 시무 28조를 받아들여 유교를 통치 이념으로 삼고, ==12목에 지방관을 파견==하였다.',
          ],
        },
      ],
    },
    {
      title: '2단원 · 조선',
      sections: [
        {
          title: '수취 체제의 개편',
          blocks: [
            '방납의 폐단이 커지자 광해군은 경기도에서 [[대동법]]을 시행하였다. 집집마다 내던 토산물을 ==토지 결수에 따라 쌀, 베, 동전으로== 내게 한 제도이다.',
            '영조는 [[균역법]]을 실시하여 __군포를 2필에서 1필로__ 줄이고, 부족한 재정은 결작과 선무군관포로 채웠다.',
          ],
        },
      ],
    },
  ],
};

const DRILL_COUNT = 24;
const PROBLEMS_PER_DRILL = 10;

function createDrill(drillNumber: number): BookSection {
  const problems = Array.from(
    { length: PROBLEMS_PER_DRILL },
    (_, index) =>
      `${index + 1}. Find the gradient of y = (${index + 2}x + ${drillNumber})(x + ${index + 3}) at x = ${index % 4}.`,
  );
  const figure = {
    caption: 'The gradient of a curve is that of its tangent',
    curves: { Curve: (x: number) => 0.3 + 0.7 * x ** 2, Tangent: (x: number) => 0.125 + 0.7 * x },
  };
  return { title: `Drill ${drillNumber}`, blocks: [figure, ...problems] };
}

export const calculusDrills: Book = {
  title: 'Calculus Drills',
  coverSubtitle: 'Ten problems a day',
  color: '#1E3A8A',
  chapters: [
    { title: 'The product rule', sections: Array.from({ length: DRILL_COUNT }, (_, index) => createDrill(index + 1)) },
  ],
};
