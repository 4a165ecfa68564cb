import { createQuestion, type SamplePaper } from '../samplePaper';

export const physics: SamplePaper = {
  id: 'sample-physics',
  title: '샘플 모의고사 과학탐구 (물리학)',
  subject: '과학탐구 영역 (물리학)',
  language: 'ko',
  category: 'mock',
  year: 2026,
  durationMinutes: 8,
  questions: [
    createQuestion('질량이 2 kg인 물체에 알짜힘 6 N이 작용할 때, 가속도의 크기(m/s²)는?', [1, 2, 3, 6, 12], 3),
    createQuestion(
      '그림은 직선 운동하는 물체 A, B의 속력을 시간에 따라 나타낸 것이다. 옳은 것은?',
      [
        'A의 속력은 일정하다.',
        'B는 정지해 있다.',
        'B의 속력은 증가한다.',
        'A의 가속도는 일정하다.',
        'A의 알짜힘은 0이다.',
      ],
      4,
      { curves: { A: (x) => 0.9 * x, B: () => 0.45 } },
    ),
    createQuestion('진동수가 5 Hz, 파장이 4 m인 파동의 속력(m/s)은?', [1, 4, 5, 9, 20], 5),
    createQuestion('4 Ω의 저항에 12 V의 전압을 걸었을 때 흐르는 전류(A)는?', [3, 4, 8, 16, 48], 1),
    createQuestion('질량이 4 kg인 물체가 3 m/s로 움직일 때, 운동 에너지(J)는?', [12, 18, 24, 36, 48], 2),
  ],
};

export const chemistry: SamplePaper = {
  ...physics,
  id: 'sample-chemistry',
  title: '샘플 모의고사 과학탐구 (화학)',
  subject: '과학탐구 영역 (화학)',
  questions: [
    createQuestion('물(H₂O) 36 g의 양(mol)은? (단, H₂O의 분자량은 18이다.)', [1, 2, 3, 4, 6], 2),
    createQuestion('다음 중 이온 결합 물질은?', ['H₂O', 'CO₂', 'CH₄', 'NH₃', 'NaCl'], 5),
    createQuestion('다음 화학 반응식에서 반응 계수의 합 a + b는?', [5, 7, 8, 9, 10], 4, {
      boxedText: 'C₃H₈ + a O₂ → 3 CO₂ + b H₂O',
    }),
    createQuestion('25℃에서 0.01 M 염산의 pH는?', [2, 4, 7, 10, 12], 1),
    createQuestion('원자 번호가 11, 질량수가 23인 원자의 중성자수는?', [10, 11, 12, 23, 34], 3),
  ],
};

export const anatomy: SamplePaper = {
  id: 'sample-anatomy',
  title: 'Sample Anatomy Quiz',
  subject: 'Anatomy',
  language: 'en',
  category: 'other',
  year: 2024,
  durationMinutes: 6,
  isKeyOmitted: true,
  questions: [
    createQuestion(
      'Which nerve supplies motor fibres to the diaphragm?',
      ['Vagus', 'Phrenic', 'Accessory', 'Ulnar'],
      2,
    ),
    createQuestion(
      'Which valve lies between the left atrium and the left ventricle?',
      ['Aortic', 'Pulmonary', 'Tricuspid', 'Mitral'],
      4,
    ),
    createQuestion('Which bone bears the olecranon?', ['Ulna', 'Radius', 'Humerus', 'Scapula'], 1),
    createQuestion('Into which organ does the common bile duct open?', ['Stomach', 'Ileum', 'Duodenum', 'Caecum'], 3),
    createQuestion('Which lobe holds the primary visual cortex?', ['Frontal', 'Occipital', 'Parietal', 'Temporal'], 2),
  ],
};
