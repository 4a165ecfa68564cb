import { DISPOSAL_DELAY_MS } from '../../../rendering/scheduleDisposal';
import { createLiveLayer, DISPOSAL_BATCH_SIZE } from './liveLayer';

const PLACEMENT = { pageFrame: { x: 0, y: 0, w: 595, h: 842 }, scale: 1 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('disposes of the replaced pictures and keeps the displayed one', () => {
  const liveLayer = createLiveLayer();
  const disposeSpies = Array.from({ length: DISPOSAL_BATCH_SIZE + 1 }, () => {
    liveLayer.showPreview(PLACEMENT, {});
    return jest.spyOn(liveLayer.picture.get(), 'dispose');
  });

  jest.advanceTimersByTime(DISPOSAL_DELAY_MS);

  expect(disposeSpies.map((spy) => spy.mock.calls.length)).toEqual([...Array(DISPOSAL_BATCH_SIZE).fill(1), 0]);
});
