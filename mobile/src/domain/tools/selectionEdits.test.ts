import { randomUUID } from 'node:crypto';
import { buildLink } from '../../../test/fixtures';
import { buildStroke } from '../../../test/strokeFixtures';
import { buildMemo, NOTE_PAGE } from '../../../test/toolFixtures';
import { NO_ANNOTATIONS } from '../documentContent';
import type { Rect } from '../geometry';
import { normalizeRect } from '../pageSpace';
import { getItemBounds } from './selection';
import { copyItems, recolorItems, resizeBounds, transformItems } from './selectionEdits';

const page = NOTE_PAGE;
const stroke = buildStroke(page.id);
const items = { ...NO_ANNOTATIONS, strokes: [stroke], memos: [buildMemo(page.id, { y: 0.15 })] };
const bounds = getItemBounds(items, page);

function roundRect({ x, y, w, h }: Rect) {
  return [x, y, w, h].map(Math.round);
}

describe('transformItems', () => {
  const doubledBounds = { x: 20, y: 300, w: bounds.w * 2, h: bounds.h * 2 };
  const doubledItems = transformItems({ page, items }, bounds, { page, bounds: doubledBounds });

  test('fills the target bounds', () => {
    expect(roundRect(getItemBounds(doubledItems, page))).toEqual(roundRect(doubledBounds));
  });

  test('changes the area of a link and keeps its target', () => {
    const link = buildLink(page.id);
    const linkItems = { ...NO_ANNOTATIONS, links: [link] };
    const target = { page, bounds: doubledBounds };
    const { links } = transformItems({ page, items: linkItems }, getItemBounds(linkItems, page), target);
    expect(links).toMatchObject([
      { id: link.id, targetPageId: link.targetPageId, h: expect.closeTo(normalizeRect(doubledBounds, page).h) },
    ]);
  });

  test('scales stroke widths and font sizes', () => {
    expect(doubledItems).toMatchObject({ strokes: [{ width: 3 }], memos: [{ fontSize: 24 }] });
  });
});

describe('resizeBounds', () => {
  const source = { page, bounds: { x: 100, y: 100, w: 200, h: 100 } };

  test('stops at the edge of the page', () => {
    expect(resizeBounds(source, { x: 900, y: 900 }, 'proportional').w).toBeCloseTo(page.width - 100);
  });

  test('never inverts the selection', () => {
    expect(resizeBounds(source, { x: -900, y: -900 }, 'proportional')).toMatchObject({ w: 8, h: 4 });
  });
});

describe('copyItems', () => {
  const target = { page, center: { x: 300, y: 400 }, omrSessionId: null, createdAt: 50, createId: randomUUID };

  test('keeps the size in points on a page of another shape', () => {
    const landscapePage = { ...page, id: 'landscape', width: 1190, height: 600 };
    const copies = copyItems({ page, items }, { ...target, page: landscapePage });
    expect(getItemBounds(copies, landscapePage)).toMatchObject({
      w: expect.closeTo(bounds.w, 0),
      h: expect.closeTo(bounds.h, 0),
    });
  });

  test('keeps a paste at the corner on the page', () => {
    const copies = copyItems({ page, items }, { ...target, center: { x: 0, y: 0 } });
    expect(getItemBounds(copies, page)).toMatchObject({ x: expect.closeTo(0, 0), y: expect.closeTo(0, 0) });
  });

  test('gives copies new ids', () => {
    expect(copyItems({ page, items }, target).strokes[0]!.id).not.toBe(stroke.id);
  });

  test('assigns pasted ink to the attempt of the target pane', () => {
    expect(copyItems({ page, items }, { ...target, omrSessionId: 'attempt' }).strokes[0]!.omrSessionId).toBe('attempt');
  });
});

test('recolours writing without the highlight under it', () => {
  const highlight = buildStroke(page.id, { tool: 'highlighter', color: '#FFE01A' });
  const { strokes } = recolorItems({ ...items, strokes: [highlight, stroke] }, '#DC2626');
  expect(strokes.map(({ color }) => color)).toEqual(['#FFE01A', '#DC2626']);
});
