import type { Book, BookSection } from '../book';

const diffusion: BookSection = {
  title: 'Crossing the membrane',
  blocks: [
    'A membrane is a double layer of phospholipids with proteins set into it. ==Small non-polar molecules pass straight through==, while ions and sugars need a channel or a carrier.',
    'Simple diffusion speeds up for as long as the gradient grows. Facilitated diffusion levels off, because __a cell has a limited number of carriers__. Neither process uses ATP.',
    {
      caption: 'Figure 1.2  Rate of uptake against concentration',
      curves: { Simple: (x) => 0.5 * x, Facilitated: (x) => x / (x + 0.15) },
    },
    'Active transport moves a solute against its gradient. For each ATP that it spends, the sodium-potassium pump exports [[three]] sodium ions and imports [[two]] potassium ions.',
    'The sodium gradient then drives other work. In the small intestine, glucose enters a cell together with sodium, even when the cell already holds more glucose than the gut does.',
  ],
};

const osmosis: BookSection = {
  title: 'Osmosis',
  isBookmarked: true,
  blocks: [
    'Water crosses a partially permeable membrane ==from higher to lower water potential==. Pure water has a potential of [[zero]], and every solute lowers it.',
    'An animal cell in a dilute solution swells and may burst. A plant cell swells only until its wall pushes back, and is then __turgid__.',
    {
      caption: 'Figure 1.1  Cell volume against solute concentration',
      curves: { Volume: (x) => 0.25 + 0.7 * Math.exp(-3 * x) },
    },
    'In a concentrated solution both kinds of cell lose water. The membrane of a plant cell pulls away from its wall, which is called [[plasmolysis]].',
  ],
};

const enzymes: BookSection = {
  title: 'Enzymes',
  handwrittenNote: 'on the exam every year!',
  isBookmarked: true,
  blocks: [
    'An enzyme lowers the activation energy of a reaction without being used up. As the substrate concentration rises, more active sites are occupied and the rate climbs, until every site is busy and the curve levels off at Vmax.',
    '==A competitive inhibitor resembles the substrate== and competes for the active site, so __enough substrate overcomes it__. The curve rises more slowly, but it approaches the same maximum.',
    {
      caption: 'Figure 2.1  Rate against substrate concentration',
      curves: { 'No inhibitor': (x) => x / (x + 0.06), Competitive: (x) => x / (x + 0.25) },
      handwrittenNote: 'same plateau',
    },
    'The Michaelis constant, Km, is ==the concentration that gives half of Vmax==. A small Km means that the enzyme works well when its substrate is scarce.',
    'Hexokinase has a small Km for glucose, so the brain is supplied even during a fast. Glucokinase in the liver has a large one, and stores glucose only after a meal.',
  ],
};

const inhibition: BookSection = {
  title: 'Inhibition',
  blocks: [
    'A non-competitive inhibitor binds at an [[allosteric site]] and changes the shape of the enzyme. The substrate can still bind, but it is no longer turned into product.',
    'Adding substrate does not help, so [[Vmax]] falls while [[Km]] stays the same. The effect is the same as removing some of the enzyme from the tube.',
    {
      caption: 'Figure 2.2  A non-competitive inhibitor lowers the plateau',
      curves: { 'No inhibitor': (x) => x / (x + 0.08), Inhibited: (x) => (0.55 * x) / (x + 0.08) },
    },
    'Cells use inhibition to control their own pathways. In ==feedback inhibition==, the final product slows the first enzyme of the pathway that makes it, so that nothing is made in excess.',
    'An irreversible inhibitor forms a covalent bond with the enzyme. Activity returns __only when the cell makes new enzyme__, which is why one dose of aspirin affects platelets for days.',
  ],
};

const respiration: BookSection = {
  title: 'Respiration',
  blocks: [
    '==Glycolysis takes place in the cytosol== and splits glucose into two molecules of pyruvate. It needs no oxygen, and has a net yield of [[two]] ATP.',
    'Pyruvate then enters the mitochondrion, where the citric acid cycle passes its electrons to NADH. The electron transport chain uses them to pump protons across the inner membrane.',
    {
      caption: 'Figure 3.1  Oxygen uptake and lactate against effort',
      curves: { Oxygen: (x) => Math.tanh(1.6 * x), Lactate: (x) => 0.08 + 0.6 * x ** 4 },
    },
    'The protons flow back through ATP synthase. Oxygen is __the final electron acceptor__, and without it the chain stops.',
  ],
};

const photosynthesis: BookSection = {
  title: 'Photosynthesis',
  blocks: [
    'The light reactions take place on the thylakoid membranes. They split water, release oxygen, and store energy in ATP and NADPH.',
    {
      caption: 'Figure 3.2  Rate of photosynthesis against light intensity',
      curves: { Warm: (x) => 0.9 * Math.tanh(3 * x), Cool: (x) => 0.5 * Math.tanh(5 * x) },
    },
    'The Calvin cycle spends both in the stroma to fix carbon dioxide. In dim light the rate depends on light alone; in bright light it is limited by temperature or by carbon dioxide.',
  ],
};

export const cellBiology: Book = {
  title: 'Cell Biology',
  coverSubtitle: 'Concepts for the exam',
  color: '#0F766E',
  chapters: [
    { title: 'Chapter 1 · Membranes', sections: [osmosis, diffusion] },
    { title: 'Chapter 2 · Catalysis', sections: [enzymes, inhibition] },
    { title: 'Chapter 3 · Energy', sections: [respiration, photosynthesis] },
  ],
};

export const physiologyHandout: Book = {
  title: 'Week 9 handout',
  color: '#6D28D9',
  chapters: [
    {
      title: 'Physiology · Week 9',
      sections: [
        {
          title: 'The action potential',
          handwrittenNote: 'quiz on Friday',
          blocks: [
            'A resting neuron is about [[70 mV]] more negative inside than outside. When a stimulus reaches the threshold, ==sodium channels open and sodium flows in==.',
            {
              caption: 'Membrane potential against time',
              curves: {
                Rest: (x) =>
                  0.25 + 0.7 * Math.exp(-(((x - 0.3) / 0.07) ** 2)) - 0.14 * Math.exp(-(((x - 0.48) / 0.1) ** 2)),
              },
            },
            'The sodium channels then close and [[potassium]] flows out, which restores the resting potential. During the refractory period __no new impulse can start__, so the signal travels one way.',
            'A stronger stimulus gives more impulses each second, not larger ones. Myelin lets an impulse jump from one node to the next.',
          ],
        },
      ],
    },
  ],
};
