import type { NumberCandidate } from './numberCandidates';
import type { QuestionAnchor } from './readingFlow';

/** The score for following the number that is lower by 1, by 2 (one is missing) and by 3. */
const STEP_SCORES = [1.6, -0.5, -1.5];
const RESTART_AT_ONE_SCORE = -2;
const RESTART_ELSEWHERE_SCORE = -3.5;
const STYLE_CHANGE_SCORE = -1.5;

/** The best sequence that ends at `candidate`. */
interface SequenceNode {
  candidate: NumberCandidate;
  previous: SequenceNode | null;
  score: number;
  startsSection: boolean;
}

function selectBetterNode(first: SequenceNode | undefined, second: SequenceNode): SequenceNode {
  return first && first.score >= second.score ? first : second;
}

/** Finds the subsequence of `candidates` with the highest score by dynamic programming, in linear time. */
function findBestSequence(candidates: readonly NumberCandidate[]): SequenceNode | undefined {
  const bestByLabel = new Map<string, SequenceNode>();
  const bestByStyle = new Map<string, SequenceNode>();
  let best: SequenceNode | undefined;
  for (const candidate of candidates) {
    const { value, lastValue, style } = candidate.block.label;
    const extendSequence = (previous: SequenceNode, stepScore: number, startsSection: boolean): SequenceNode => ({
      candidate,
      previous,
      score: previous.score + stepScore + candidate.score,
      startsSection,
    });

    let node: SequenceNode = { candidate, previous: null, score: candidate.score, startsSection: true };
    for (const [index, stepScore] of STEP_SCORES.entries()) {
      const previous = bestByLabel.get(`${style} ${value - index - 1}`);
      if (previous) node = selectBetterNode(extendSequence(previous, stepScore, false), node);
    }
    for (const [previousStyle, previous] of bestByStyle) {
      const restartScore = value === 1 ? RESTART_AT_ONE_SCORE : RESTART_ELSEWHERE_SCORE;
      const isNext = value === previous.candidate.block.label.lastValue + 1;
      const stepScore = (isNext ? 0 : restartScore) + (previousStyle === style ? 0 : STYLE_CHANGE_SCORE);
      node = selectBetterNode(node, extendSequence(previous, stepScore, !isNext));
    }

    const labelKey = `${style} ${lastValue}`;
    bestByLabel.set(labelKey, selectBetterNode(bestByLabel.get(labelKey), node));
    bestByStyle.set(style, selectBetterNode(bestByStyle.get(style), node));
    best = selectBetterNode(best, node);
  }
  return best;
}

function splitIntoSections(lastNode: SequenceNode): NumberCandidate[][] {
  const sections: NumberCandidate[][] = [];
  let section: NumberCandidate[] = [];
  for (let node: SequenceNode | null = lastNode; node; node = node.previous) {
    section.push(node.candidate);
    if (node.startsSection) {
      sections.push(section.reverse());
      section = [];
    }
  }
  return sections.reverse();
}

function isQuestionSection(section: readonly NumberCandidate[]): boolean {
  return section.filter((candidate) => candidate.hasQuestionContent).length >= section.length / 2;
}

/** Chooses the candidates that number the questions, leaving out lists, table cells and numbered instructions. */
export function chooseNumberSequence(candidates: readonly NumberCandidate[]): QuestionAnchor[] {
  const lastNode = findBestSequence(candidates);
  if (!lastNode || lastNode.score < 0) return [];
  const sections = splitIntoSections(lastNode);
  const questionSections = sections.filter(isQuestionSection);
  const chosenCandidates = (questionSections.length > 0 ? questionSections : sections).flat();
  return chosenCandidates.map(({ block }) => ({ block, questionNumber: block.label.value, isInferred: false }));
}
