import { createQuestion, type SamplePaper } from '../samplePaper';

const MEMORY_PASSAGE =
  '학습한 내용은 시간이 지나면서 잊힌다. 망각은 학습 직후에 가장 빠르고 이후 점차 완만해진다. ' +
  '같은 시간을 공부하더라도 한 번에 몰아서 하기보다 간격을 두고 나누어 할 때 기억이 오래 남는데, 이를 ㉠간격 효과라 한다.\n' +
  '복습의 방법도 중요하다. 글을 되풀이해 읽으면 내용이 익숙해져 이미 안다고 착각하기 쉽다. ' +
  '반면 책을 덮고 스스로 떠올려 보는 인출 연습은 힘이 더 들지만, 기억을 강화하고 모르는 부분을 ⓐ드러낸다. ' +
  '따라서 공부할 때 느끼는 어려움이 곧 학습의 실패를 뜻하지는 않는다.';

const TREES_PASSAGE =
  'Cities are often warmer than the countryside around them. Roads and roofs absorb sunlight by day and release ' +
  'the heat at night. Street trees offer a remedy: their leaves shade the ground, and the water that they give off ' +
  'cools the air. Planting alone, however, is not enough. A young tree casts little shade, and many die before they ' +
  'mature. A city that wants cooler streets must therefore pay for years of ________ as well as for seedlings.';

export const korean: SamplePaper = {
  id: 'sample-korean',
  title: '샘플 수능 국어',
  subject: '국어 영역',
  language: 'ko',
  category: 'csat',
  year: 2026,
  durationMinutes: 12,
  questions: [
    createQuestion(
      '윗글의 내용과 일치하지 않는 것은?',
      [
        '망각은 학습 직후에 가장 빠르다.',
        '반복해 읽으면 안다고 착각하기 쉽다.',
        '인출 연습은 기억을 강화한다.',
        '인출 연습은 반복 읽기보다 힘이 덜 든다.',
        '학습의 간격은 기억에 영향을 준다.',
      ],
      4,
      { passage: { text: MEMORY_PASSAGE, questionCount: 3 } },
    ),
    createQuestion(
      '㉠을 활용한 사례로 가장 적절한 것은?',
      [
        '시험 전날 밤을 새워 외운다.',
        '단어를 사흘마다 20분씩 복습한다.',
        '중요한 문장에 밑줄을 긋는다.',
        '조용한 곳으로 자리를 옮긴다.',
        '쉬운 문제부터 차례로 푼다.',
      ],
      2,
    ),
    createQuestion(
      '문맥상 ⓐ와 바꾸어 쓰기에 가장 적절한 것은?',
      ['보여 준다', '덮어 둔다', '미루어 둔다', '지어낸다', '덜어 낸다'],
      1,
    ),
    createQuestion('표준 발음에서 비음화가 일어나는 단어는?', ['같이', '신라', '국물', '좋다', '국밥'], 3),
    createQuestion('다음 설명에 해당하는 단어는?', ['논밭', '손발', '밤낮', '돌다리', '풋사과'], 5, {
      boxedText: '파생어는 어근에 접사가 결합하여 만들어진 단어이다.',
    }),
    createQuestion(
      '피동 표현이 쓰인 문장은?',
      [
        '아이가 밥을 먹는다.',
        '도둑이 경찰에게 잡혔다.',
        '형이 동생을 웃겼다.',
        '꽃이 활짝 피었다.',
        '누나가 책을 읽는다.',
      ],
      2,
    ),
  ],
};

export const english: SamplePaper = {
  id: 'sample-english',
  title: 'Sample CSAT English',
  subject: 'English',
  language: 'en',
  category: 'csat',
  year: 2025,
  durationMinutes: 10,
  questions: [
    createQuestion(
      'Which is the best title for the passage?',
      [
        'Why People Leave Cities',
        'Cooler Streets Take More Than Planting',
        'A History of Roads',
        'How Roofs Are Built',
        'The Danger of Shade',
      ],
      2,
      { passage: { text: TREES_PASSAGE, questionCount: 2 } },
    ),
    createQuestion('Which word best fills the blank?', ['traffic', 'heating', 'paving', 'care', 'lighting'], 4),
    createQuestion(
      'Choose the words that complete the sentence.',
      ['had left', 'leaves', 'has left', 'will leave', 'is leaving'],
      1,
      { boxedText: 'If she ________ earlier, she would have caught the train.' },
    ),
    createQuestion('Choose the word that completes the sentence.', ['who', 'which', 'whose', 'whom', 'what'], 3, {
      boxedText: 'We met a writer ________ novels are read in schools.',
    }),
    createQuestion(
      'Which word is closest in meaning to “scarce”?',
      ['plentiful', 'afraid', 'distant', 'cheap', 'rare'],
      5,
    ),
  ],
};
