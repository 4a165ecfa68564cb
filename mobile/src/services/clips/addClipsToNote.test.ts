import fc from 'fast-check';
import { BLANK_A4 } from '../../../test/fixtures';
import { buildStroke } from '../../../test/strokeFixtures';
import { createTestServices } from '../../../test/testServices';
import { buildMemo } from '../../../test/toolFixtures';
import { listPages } from '../../db/repositories/pageRepository';
import { intersectsRect } from '../../domain/geometry';
import { applyDocumentEdit } from '../documents/applyDocumentEdit';
import { createNote } from '../documents/createDocument';
import { addClipsToNote } from './addClipsToNote';

function buildPart(width = 240, height = 120, fromPageId = 'question-page') {
  const sourceRect = { x: 0.1, y: 0.1, w: 0.4, h: 0.2 };
  return { imagePath: `files/${'0'.repeat(64)}.png`, fromDocId: 'paper', fromPageId, sourceRect, width, height };
}

function buildDraft(parts = [buildPart()], passage = null) {
  return { parts, passage, sourceLabel: 'Paper · No. 1', questionNumber: 1, answer: '3' };
}

async function setUpNote(templateId = 'errorNote') {
  const services = await createTestServices();
  const { id: documentId } = await createNote(services, { ...BLANK_A4, templateId, title: 'Errors', folderId: null });
  const getPages = () => listPages(services.database, documentId);
  const [firstPage] = await getPages();
  const addClips = (drafts, point?) =>
    addClipsToNote(services, { documentId, drafts, drop: point && { pageId: firstPage.id, point } });
  return { services, documentId, firstPage, getPages, addClips };
}

test('a second question fills the lower slot', async () => {
  const { addClips, firstPage } = await setUpNote();
  await addClips([buildDraft()]);
  const [clip] = await addClips([buildDraft()]);
  expect([clip.pageId, clip.y > 0.5]).toEqual([firstPage.id, true]);
});

test('adds a page when no slot is free', async () => {
  const { addClips, getPages } = await setUpNote();
  await addClips([buildDraft(), buildDraft(), buildDraft()]);
  expect((await getPages()).map((page) => page.templateId)).toEqual(['errorNote', 'errorNote']);
});

test('a 780 pt question turns an unused page into the full-page layout', async () => {
  const { addClips, getPages } = await setUpNote();
  await addClips([buildDraft([buildPart(320, 780)])]);
  expect((await getPages()).map((page) => page.templateId)).toEqual(['errorNoteFull']);
});

test('a question that is too large for the paper enlarges the unused page instead of leaving it blank', async () => {
  const { addClips, firstPage } = await setUpNote();
  expect(await addClips([buildDraft([buildPart(1100, 600)])])).toMatchObject([{ pageId: firstPage.id }]);
});

test('a page-wide question puts the solution below it', async () => {
  const { addClips } = await setUpNote();
  const [clip] = await addClips([buildDraft([buildPart(500, 120)])]);
  expect(clip.isWide).toBe(true);
});

test('a long passage continues on the next page', async () => {
  const { addClips } = await setUpNote();
  const passage = { sourceLabel: 'Passage', parts: [buildPart(330, 950, 'passage'), buildPart(330, 600, 'passage')] };
  const [firstPart, secondPart] = await addClips([buildDraft([buildPart()], passage)]);
  expect(secondPart).toMatchObject({ firstClipId: firstPart.id, pageId: expect.not.stringMatching(firstPart.pageId) });
});

test('a shared passage is added once', async () => {
  const { addClips } = await setUpNote();
  const passage = { sourceLabel: 'Passage', parts: [buildPart(240, 300, 'passage')] };
  const [passageClip] = await addClips([buildDraft([buildPart()], passage)]);
  const laterClips = await addClips([buildDraft([buildPart()], passage)]);
  expect(laterClips).toMatchObject([{ role: 'question', passageClipId: passageClip.id }]);
});

test('a swiped passage that came with an earlier question is not added again', async () => {
  const { addClips } = await setUpNote();
  const passage = { sourceLabel: 'Passage', parts: [buildPart(240, 300, 'passage')] };
  await addClips([buildDraft([buildPart()], passage)]);
  expect(await addClips([{ ...buildDraft(passage.parts), isPassage: true }])).toEqual([]);
});

test('skips a slot in which the student typed a question', async () => {
  const { services, documentId, firstPage, addClips } = await setUpNote();
  const memo = buildMemo(firstPage.id, { x: 0.1, y: 0.1, w: 0.2, h: 0.1 });
  await applyDocumentEdit(services, { documentId, before: {}, after: { memos: [memo] } });
  const [clip] = await addClips([buildDraft()]);
  expect(clip.y).toBeGreaterThan(0.5);
});

test('adds a clip to a page that has an undecodable stroke', async () => {
  const { services, documentId, firstPage, addClips } = await setUpNote();
  const stroke = { ...buildStroke(firstPage.id), points: Uint8Array.of(0) };
  await applyDocumentEdit(services, { documentId, before: {}, after: { strokes: [stroke] } });
  expect(await addClips([buildDraft()])).toHaveLength(1);
});

test('a clip dropped on the lower slot fills that slot', async () => {
  const { addClips } = await setUpNote();
  const [clip] = await addClips([buildDraft()], { x: 100, y: 600 });
  expect(clip.y).toBeGreaterThan(0.5);
});

test('a clip dropped on the solution area stays there', async () => {
  const { addClips } = await setUpNote();
  const [clip] = await addClips([buildDraft([buildPart(200, 80)])], { x: 440, y: 160 });
  expect([clip.role, clip.x > 0.5]).toEqual(['image', true]);
});

test('a clip sent to a plain note goes below its content', async () => {
  const { addClips } = await setUpNote('grid');
  const [firstClip] = await addClips([buildDraft()]);
  const [secondClip] = await addClips([buildDraft()]);
  expect(secondClip.y).toBeGreaterThan(firstClip.y + firstClip.h);
});

describe.each(['errorNote', 'lined'])('clips of any size in a note of template %s', (templateId) => {
  const dimension = fc.integer({ min: 20, max: 1400 });
  const part = fc.tuple(dimension, dimension).map(([width, height]) => buildPart(width, height));
  const drafts = fc.array(
    fc.array(part, { minLength: 1, maxLength: 3 }).map((parts) => buildDraft(parts)),
    { maxLength: 5 },
  );

  function assertForEachClip(check) {
    const property = fc.asyncProperty(drafts, async (generatedDrafts) => {
      const { addClips, getPages } = await setUpNote(templateId);
      const clips = await addClips(generatedDrafts);
      const parts = generatedDrafts.flatMap((draft) => draft.parts);
      const pages = await getPages();
      clips.forEach((clip, index) =>
        check({ clip, clips, part: parts[index], page: pages.find(({ id }) => id === clip.pageId) }),
      );
    });
    return fc.assert(property, { seed: 1, numRuns: 20 });
  }

  test('keep at least 70% of their printed size', () =>
    assertForEachClip(({ clip, part, page }) => expect((clip.w * page.width) / part.width).toBeGreaterThan(0.6999)));

  test('stay on their page', () =>
    assertForEachClip(({ clip }) => expect(Math.max(clip.x + clip.w, clip.y + clip.h)).toBeLessThanOrEqual(1)));

  test('do not overlap', () =>
    assertForEachClip(({ clip, clips }) =>
      expect(clips.filter((other) => other.pageId === clip.pageId && intersectsRect(clip, other))).toEqual([clip]),
    ));
});
