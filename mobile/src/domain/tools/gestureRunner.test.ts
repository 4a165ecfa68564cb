import { buildToolContext } from '../../../test/toolFixtures';
import { HOLD_DURATION_MS, runGesture } from './gestureRunner';
import { penTool } from './inkTool';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startStraightStroke() {
  const listener = { onPreview: jest.fn(), onHold: jest.fn() };
  const gesture = runGesture(penTool, { x: 100, y: 100, p: 0.5 }, buildToolContext(), listener);
  gesture.movePointer({ x: 200, y: 100, p: 0.5 });
  return { gesture, ...listener };
}

test('previews the highlight while the pen is still down', () => {
  const { onPreview } = startStraightStroke();
  jest.advanceTimersByTime(HOLD_DURATION_MS);
  expect(onPreview).toHaveBeenLastCalledWith({ ink: expect.objectContaining({ tool: 'highlighter' }) });
});

test.each([
  ['drifts by 2 dp', 202, 1],
  ['moves by 20 dp', 220, 0],
])('counts the hold correctly when the pen %s halfway', (_name, x, expectedHoldCount) => {
  const { gesture, onHold } = startStraightStroke();
  jest.advanceTimersByTime(HOLD_DURATION_MS / 2);
  gesture.movePointer({ x, y: 100, p: 0.5 });
  jest.advanceTimersByTime(HOLD_DURATION_MS / 2);
  expect(onHold).toHaveBeenCalledTimes(expectedHoldCount);
});

test('does not take a stall for a hold when the timer expires before a queued move arrives', () => {
  const { gesture, onHold } = startStraightStroke();
  jest.runOnlyPendingTimers();
  gesture.movePointer({ x: 220, y: 100, p: 0.5 });
  jest.advanceTimersByTime(HOLD_DURATION_MS / 2);
  expect(onHold).not.toHaveBeenCalled();
});

test('keeps the preview until the result is applied', () => {
  const { gesture, onPreview } = startStraightStroke();
  const applyResult = jest.fn();
  gesture.finishGesture(applyResult);
  expect(applyResult.mock.invocationCallOrder[0]).toBeLessThan(onPreview.mock.invocationCallOrder.at(-1)!);
});

test('leaves no preview after a cancel, even when a hold was pending', () => {
  const { gesture, onPreview } = startStraightStroke();
  gesture.cancelGesture();
  jest.advanceTimersByTime(HOLD_DURATION_MS);
  expect(onPreview).toHaveBeenLastCalledWith({});
});
