import type { CDPSession, Locator, Page } from '@playwright/test';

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

export async function drawWithPen(page: Page, points: readonly ScreenPoint[]) {
  await pressPen(page, points[0]!);
  await movePen(page, points.slice(1));
  await liftPen(page, points.at(-1)!);
}

/** `fingers` lists every finger that is down after the event, so it is empty for `touchEnd`. */
export async function sendTouchEvent(
  page: Page,
  type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
  fingers: readonly ScreenPoint[] = [],
) {
  const session = await getSession(page);
  await session.send('Input.dispatchTouchEvent', { type, touchPoints: fingers.map(({ x, y }, id) => ({ x, y, id })) });
}

/** Moves one finger along each path, in step. Paths of one point make a tap. */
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

/** Converts 0–1 positions on `documentPage` to positions on the screen. */
export async function convertToScreen(documentPage: Locator, points: readonly ScreenPoint[]): Promise<ScreenPoint[]> {
  const box = await documentPage.boundingBox();
  if (!box) throw new Error('documentPage has no bounding box');
  return points.map((point) => ({ ...point, x: box.x + point.x * box.width, y: box.y + point.y * box.height }));
}

/** Draws one pen stroke through 0–1 positions on `documentPage`. They must be inside the viewport. */
export async function drawOnPage(documentPage: Locator, points: readonly ScreenPoint[]) {
  await drawWithPen(documentPage.page(), await convertToScreen(documentPage, points));
}
