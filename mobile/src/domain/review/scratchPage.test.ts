import { buildClip } from '../../../test/fixtures';
import { createScratchPage } from './scratchPage';

const buildPart = (width: number, height: number) => ({ ...buildClip('note-page'), width, height });
const QUESTION = { passageParts: [buildPart(300, 700)], questionParts: [buildPart(300, 200)] };

test('a wide page has the question beside its passage', () => {
  const [passage, question] = createScratchPage('scratch', QUESTION, true).clips;
  expect(question.x).toBeGreaterThan(passage.x + passage.w);
});

test('a narrow page has the question below its passage', () => {
  const [passage, question] = createScratchPage('scratch', QUESTION, false).clips;
  expect(question.y).toBeGreaterThan(passage.y + passage.h);
});

test('a clip keeps its size in points', () => {
  const { page, clips } = createScratchPage('scratch', QUESTION, true);
  expect([clips[1].w * page.width, clips[1].h * page.height]).toEqual([expect.closeTo(300), expect.closeTo(200)]);
});
