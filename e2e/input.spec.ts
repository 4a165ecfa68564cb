import { PALM_REJECTION_MS } from '@galpi/mobile/src/domain/input/pointerRouter';
import { expect, test } from '@playwright/test';
import { dragFingers, drawWithPen, interpolateLine, liftPen, movePen, pressPen, sendTouchEvent } from './support/pen';
import { pollInkAt } from './support/pixels';
import { openBlankNote } from './support/tools';

const PEN_PATH = interpolateLine({ x: 300, y: 300 }, { x: 400, y: 400 }, 4);
const PEN_MIDPOINT = { x: 350, y: 350 };
const FINGER_PATH = interpolateLine({ x: 800, y: 700 }, { x: 800, y: 400 }, 4);

for (const firstContact of ['palm', 'pen']) {
  test(`draws one stroke without scrolling when the ${firstContact} lands first`, async ({ page }) => {
    const notePage = await openBlankNote(page);
    const initialBox = await notePage.boundingBox();

    if (firstContact === 'pen') await pressPen(page, PEN_PATH[0]!);
    await sendTouchEvent(page, 'touchStart', [FINGER_PATH[0]!]);
    if (firstContact === 'palm') await pressPen(page, PEN_PATH[0]!);
    for (const [index, point] of PEN_PATH.entries()) {
      await movePen(page, [point]);
      await sendTouchEvent(page, 'touchMove', [FINGER_PATH[index]!]);
    }
    await liftPen(page, PEN_PATH.at(-1)!);
    await sendTouchEvent(page, 'touchEnd');

    await pollInkAt(page, PEN_MIDPOINT).toBe(true);
    expect(await notePage.boundingBox()).toEqual(initialBox);
    await page.getByRole('button', { name: 'Undo' }).click();
    await expect(page.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });
}

test('a finger draws until a stylus is used, and then scrolls', async ({ page }) => {
  await page.clock.install();
  const notePage = await openBlankNote(page);
  await dragFingers(page, FINGER_PATH);
  await pollInkAt(page, FINGER_PATH[2]!).toBe(true);

  await drawWithPen(page, PEN_PATH);
  await page.clock.fastForward(PALM_REJECTION_MS);
  await dragFingers(page, FINGER_PATH);

  await expect.poll(async () => (await notePage.boundingBox())?.y).toBeLessThan(0);
});

test('a two-finger tap undoes a stroke', async ({ page }) => {
  await openBlankNote(page);
  await dragFingers(page, PEN_PATH);
  await pollInkAt(page, PEN_MIDPOINT).toBe(true);

  const fingers = [
    { x: 700, y: 500 },
    { x: 780, y: 500 },
  ];
  await Promise.all([sendTouchEvent(page, 'touchStart', fingers), sendTouchEvent(page, 'touchEnd')]);
  await pollInkAt(page, PEN_MIDPOINT).toBe(false);
});
