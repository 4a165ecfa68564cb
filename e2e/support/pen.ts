import { type CDPSession, expect, type Locator, type Page } from '@playwright/test';

export interface ScreenPoint {
  x: number;
  y: number;
  /** From 0 to 1. */
  pressure?: number;
}

const DEFAULT_PRESSURE = 0.5;

const sessions = new WeakMap<Page, Promise<CDPSession>>();

/** Chromium tracks the active touches per CDP session, so one page uses one session. */
function getSession(page: Page) {
  const session = sessions.get(page) ?? page.context().newCDPSession(page);
  sessions.set(page, session);
  return session;
}

async function sendPenEvent(page: Page, type: 'mousePressed' | 'mouseMoved' | 'mouseReleased', point: ScreenPoint) {
  const isReleased = type === 'mouseReleased';
  const session = await getSession(page);
  await session.send('Input.dispatchMouseEvent', {
    type,
    x: point.x,
    y: point.y,
    pointerType: 'pen',
    button: 'left',
    buttons: isReleased ? 0 : 1,
    clickCount: type === 'mouseMoved' ? 0 : 1,
    force: isReleased ? 0 : (point.pressure ?? DEFAULT_PRESSURE),
  });
}

export const pressPen = (page: Page, point: ScreenPoint) => sendPenEvent(page, 'mousePressed', point);
export const liftPen = (page: Page, point: ScreenPoint) => sendPenEvent(page, 'mouseReleased', point);

export async function movePen(page: Page, points: readonly ScreenPoint[]) {
  for (const point of points) await sendPenEvent(page, 'mouseMoved', point);
}

/** One point makes a tap, whose events are sent together so that a slow machine cannot turn it into a long press. */
export async function drawWithPen(page: Page, points: readonly ScreenPoint[]) {
  if (points.length === 1) {
    await Promise.all([pressPen(page, points[0]!), liftPen(page, points[0]!)]);
    return;
  }
  await pressPen(page, points[0]!);
  await movePen(page, points.slice(1));
  await liftPen(page, points.at(-1)!);
}

/** `fingers` lists every finger that is down after the event, so it is empty for `touchEnd`. */
export async function sendTouchEvent(
  page: Page,
  type: 'touchStart' | 'touchMove' | 'touchEnd',
  fingers: readonly ScreenPoint[] = [],
) {
  const session = await getSession(page);
  await session.send('Input.dispatchTouchEvent', { type, touchPoints: fingers.map(({ x, y }, id) => ({ x, y, id })) });
}

/** Moves one finger along each path, in step. */
export async function dragFingers(page: Page, ...paths: (readonly ScreenPoint[])[]) {
  for (const stepIndex of paths[0]!.keys()) {
    const fingers = paths.map((path) => path[stepIndex]!);
    await sendTouchEvent(page, stepIndex === 0 ? 'touchStart' : 'touchMove', fingers);
  }
  await sendTouchEvent(page, 'touchEnd');
}

/** Returns evenly spaced points from `start` to `end`, both included. */
export function interpolateLine(start: ScreenPoint, end: ScreenPoint, stepCount = 12): ScreenPoint[] {
  return Array.from({ length: stepCount + 1 }, (_, index) => ({
    x: start.x + ((end.x - start.x) * index) / stepCount,
    y: start.y + ((end.y - start.y) * index) / stepCount,
  }));
}

/** Locates a reader pane; in a split view, `paneIndex` 1 is the second one. */
export function getPane(page: Page, paneIndex = 0) {
  return page.getByRole('region', { name: /^Pages of / }).nth(paneIndex);
}

/** Locates a visible page of a pane by its one-based number, or every visible page. */
export function getDocumentPage(pane: Locator, pageNumber?: number) {
  return pane.getByRole('img', { name: new RegExp(`^Page ${pageNumber ?? '\\d+'} of \\d+$`) });
}

/** Returns the box of a page, or of a view over one, once it has loaded and stopped moving. */
export async function waitForSettledBox(target: Locator) {
  await expect(target).not.toHaveAttribute('aria-busy', 'true');
  await (await target.elementHandle())?.waitForElementState('stable');
  const box = await target.boundingBox();
  if (!box) throw new Error(`target ${target} has no bounding box`);
  return box;
}

/** Converts 0–1 positions on `target` to positions on the screen, once it has settled. */
export async function convertToScreen(target: Locator, points: readonly ScreenPoint[]): Promise<ScreenPoint[]> {
  const box = await waitForSettledBox(target);
  return points.map((point) => ({ ...point, x: box.x + point.x * box.width, y: box.y + point.y * box.height }));
}

/** Waits until no sheet or toast covers the pane of `documentPage` at the 0–1 `point`. */
async function waitUntilUncovered(documentPage: Locator, point: ScreenPoint) {
  const isUncovered = () =>
    documentPage.evaluate((element, { x, y }) => {
      const box = element.getBoundingClientRect();
      const hitTarget = document.elementFromPoint(box.x + x * box.width, box.y + y * box.height);
      return element.closest('[role="region"]')?.contains(hitTarget);
    }, point);
  await expect.poll(isUncovered).toBe(true);
}

/** Draws one pen stroke through 0–1 positions on `documentPage` once it can take input. They must be in the viewport. */
export async function drawOnPage(documentPage: Locator, points: readonly ScreenPoint[]) {
  await waitUntilUncovered(documentPage, points[0]!);
  await drawWithPen(documentPage.page(), await convertToScreen(documentPage, points));
}
