export interface SampleQuestion {
  stem: string;
  /** Empty for a question with a numeric answer. */
  choices: string[];
  /** The 1-based choice, or the numeric answer. */
  answer: number;
  points?: number;
  explanation?: string;
  /** Source material, printed in a box below the stem. */
  boxedText?: string;
  /** The labelled curves of a graph. Each maps x in 0–1 to y in 0–1. */
  curves?: Record<string, (x: number) => number>;
  /** A passage that is printed first, and shared by `questionCount` questions starting with this one. */
  passage?: { text: string; questionCount: number };
}

export interface SamplePaper {
  id: string;
  title: string;
  /** The heading of each page. */
  subject: string;
  language: 'en' | 'ko';
  category: 'csat' | 'mock' | 'koreanHistory' | 'psat' | 'other';
  year: number;
  durationMinutes: number;
  /** Publishes the paper without its answer key. */
  isKeyOmitted?: boolean;
  questions: SampleQuestion[];
}

export function createQuestion(
  stem: string,
  choices: (string | number)[],
  answer: number,
  options: Omit<SampleQuestion, 'stem' | 'choices' | 'answer'> = {},
): SampleQuestion {
  return { stem, choices: choices.map(String), answer, ...options };
}
