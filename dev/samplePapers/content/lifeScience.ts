import { createQuestion, type SamplePaper } from '../samplePaper';

export const lifeScience: SamplePaper = {
  id: 'sample-life-science',
  title: 'Sample CSAT Life Science',
  subject: 'Life Science',
  language: 'en',
  category: 'csat',
  year: 2026,
  durationMinutes: 30,
  questions: [
    createQuestion(
      'Which organelle makes most of the ATP in an animal cell that is respiring aerobically?',
      ['Nucleus', 'Lysosome', 'Mitochondrion', 'Golgi apparatus', 'Ribosome'],
      3,
      { explanation: 'Oxidative phosphorylation takes place on the inner mitochondrial membrane.' },
    ),
    createQuestion(
      'Which molecules are joined by peptide bonds to form a protein?',
      ['Fatty acids', 'Nucleotides', 'Monosaccharides', 'Steroids', 'Amino acids'],
      5,
      { explanation: 'A peptide bond joins the carboxyl group of one amino acid to the amino group of the next.' },
    ),
    createQuestion(
      'Adenine makes up 30% of the bases in a sample of double-stranded DNA. What percentage is guanine?',
      ['20%', '30%', '40%', '60%', '70%'],
      1,
      { explanation: 'A and T total 60%, so G and C share the other 40% equally.' },
    ),
    createQuestion(
      'Which hormone lowers the blood glucose concentration after a meal?',
      ['Glucagon', 'Adrenaline', 'Cortisol', 'Insulin', 'Thyroxine'],
      4,
      { explanation: 'Insulin promotes the uptake of glucose and its storage as glycogen.' },
    ),
    createQuestion(
      'The graph shows reaction rate against substrate concentration without (A) and with (B) a competitive inhibitor. Which statement about B is correct?',
      ['Vmax is higher.', 'Km is higher.', 'The enzyme is denatured.', 'Km is lower.', 'No product forms.'],
      2,
      {
        curves: { A: (x) => x / (x + 0.1), B: (x) => x / (x + 0.45) },
        explanation: 'More substrate is needed to reach half of Vmax, which itself is unchanged.',
      },
    ),
    createQuestion(
      'A cell with 2n = 12 completes meiosis. How many chromosomes does each gamete contain?',
      [3, 6, 12, 18, 24],
      2,
      { explanation: 'Meiosis halves the chromosome number, so n = 6.' },
    ),
    createQuestion(
      'Which ion enters a neuron during the rising phase of an action potential?',
      ['Chloride', 'Potassium', 'Phosphate', 'Sodium', 'Magnesium'],
      4,
      { explanation: 'Voltage-gated sodium channels open and depolarise the membrane.' },
    ),
    createQuestion(
      'Which cells secrete large amounts of antibody?',
      ['Red blood cells', 'Neutrophils', 'Helper T cells', 'Macrophages', 'Plasma cells'],
      5,
      { explanation: 'Activated B cells differentiate into plasma cells, which secrete antibody.' },
    ),
    createQuestion(
      'Which molecule is the source of the oxygen released by photosynthesis?',
      ['Carbon dioxide', 'Glucose', 'Water', 'Chlorophyll', 'ATP'],
      3,
      { explanation: 'Photosystem II splits water into protons, electrons and oxygen.' },
    ),
    createQuestion(
      'Producers store 20,000 kJ, and 10% passes to each next trophic level. How many kJ reach the secondary consumers?',
      [20, 200, 400, 1000, 2000],
      2,
      { explanation: 'There are two transfers: 20,000 × 0.1 × 0.1 = 200.' },
    ),
    createQuestion(
      'A cell is placed in a solution of lower water potential than its cytoplasm. Which change is observed first?',
      ['Its volume decreases.', 'Its wall thickens.', 'It takes up water.', 'Its nucleus divides.', 'It lyses.'],
      1,
      { explanation: 'Water leaves by osmosis, towards the lower water potential.' },
    ),
    createQuestion(
      'Two parents are both heterozygous for two unlinked genes. What fraction of their offspring is expected to show both recessive traits?',
      ['1/16', '1/8', '3/16', '1/4', '9/16'],
      1,
      { explanation: 'The genes assort independently: 1/4 × 1/4 = 1/16.' },
    ),
    createQuestion(
      'Which process does not take place in the mitochondrion of an animal cell?',
      ['Pyruvate oxidation', 'The citric acid cycle', 'Glycolysis', 'Electron transport', 'Chemiosmosis'],
      3,
      { explanation: 'Glycolysis takes place in the cytosol.' },
    ),
    createQuestion('In which phase of the cell cycle is DNA replicated?', ['G0', 'G1', 'G2', 'S', 'M'], 4, {
      explanation: 'The amount of DNA doubles in the synthesis (S) phase.',
    }),
    createQuestion(
      'One parent has blood group AB and the other has group O. What is the probability that their child has group A?',
      ['0', '1/8', '1/4', '1/3', '1/2'],
      5,
      { explanation: 'The child inherits O from one parent, and A or B equally often from the other.' },
    ),
    createQuestion(
      'Which base is found in RNA in place of thymine?',
      ['Adenine', 'Uracil', 'Cytosine', 'Guanine', 'Xanthine'],
      2,
      { explanation: 'Uracil pairs with adenine during transcription.' },
    ),
    createQuestion('Which organ converts ammonia into urea?', ['Kidney', 'Pancreas', 'Liver', 'Spleen', 'Bladder'], 3, {
      explanation: 'The liver makes urea; the kidneys excrete it.',
    }),
    createQuestion(
      'What happens when more antidiuretic hormone is secreted?',
      [
        'Urine volume rises.',
        'Urine is diluted.',
        'Filtration stops.',
        'More water is reabsorbed.',
        'Glucose is lost.',
      ],
      4,
      { explanation: 'The hormone makes the collecting ducts more permeable to water.' },
    ),
    createQuestion(
      'Bacteria in root nodules supply fixed nitrogen to a legume and receive sugars. What is this relationship?',
      ['Mutualism', 'Parasitism', 'Competition', 'Predation', 'Commensalism'],
      1,
      { explanation: 'Both species benefit.' },
    ),
    createQuestion(
      'Forty beetles are marked and released. Of 50 caught later, 5 are marked. What is the estimated population?',
      [90, 200, 250, 360, 400],
      5,
      { explanation: 'The estimate is 40 × 50 ÷ 5 = 400.' },
    ),
  ],
};
