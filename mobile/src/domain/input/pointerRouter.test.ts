import fc from 'fast-check';
import { MAX_TAP_DURATION_MS } from './navigationGesture';
import {
  INITIAL_ROUTER_STATE,
  PALM_REJECTION_MS,
  PINCH_START_WINDOW_MS,
  routePointer,
  type RouterOptions,
} from './pointerRouter';
import type { PointerAction, PointerKind, PointerPhase } from './pointerTypes';

const EVENT_INTERVAL_MS = 10;

function createRouter(overrides: Partial<RouterOptions> = {}) {
  const options = { hasDrawingTool: true, isFingerDrawingEnabled: false, isFlinging: false, ...overrides };
  const actions: PointerAction[] = [];
  let state = INITIAL_ROUTER_STATE;
  let timestamp = 0;

  function createPointer(id: number, kind: PointerKind) {
    let lastX = 0;
    return function sendEvent(phase: PointerPhase, x = lastX, pressure = 0.5) {
      lastX = x;
      timestamp += EVENT_INTERVAL_MS;
      const result = routePointer(state, { x, y: 0, id, kind, phase, pressure, timestamp }, options);
      state = result.state;
      actions.push(...result.actions);
    };
  }

  function getActions<Type extends PointerAction['type']>(type: Type) {
    return actions.filter((action): action is Extract<PointerAction, { type: Type }> => action.type === type);
  }

  return {
    sendStylus: createPointer(0, 'stylus'),
    sendFinger: createPointer(1, 'finger'),
    sendSecondFinger: createPointer(2, 'finger'),
    sendMouse: createPointer(3, 'mouse'),
    advanceTime: (durationMs: number) => (timestamp += durationMs),
    rejectPalms: () => (state = { ...state, palmRejectionEndTime: Infinity }),
    getActions,
    getDrawEvents: () => getActions('draw').map(({ sample }) => `${sample.kind} ${sample.phase}`),
  };
}

describe('drawing', () => {
  test('draws one stroke and scrolls nothing when a palm lands before the stylus', () => {
    const { sendStylus, sendFinger, getActions, getDrawEvents } = createRouter();
    sendFinger('down', 300);
    sendFinger('move', 305);
    sendStylus('down', 100);
    sendFinger('move', 400);
    sendStylus('up');
    sendFinger('move', 500);
    expect(getDrawEvents()).toEqual(['stylus down', 'stylus up']);
    expect(getActions('moveViewport')).toEqual([]);
  });

  test('draws one stroke and scrolls nothing when a palm lands after the stylus', () => {
    const { sendStylus, sendFinger, getActions, getDrawEvents } = createRouter();
    sendStylus('down', 100);
    sendFinger('down', 300);
    sendFinger('move', 400);
    sendFinger('up');
    sendStylus('up');
    expect(getDrawEvents()).toEqual(['stylus down', 'stylus up']);
    expect(getActions('moveViewport')).toEqual([]);
  });

  test('discards the stroke of a palm when the stylus lands', () => {
    const { sendStylus, sendFinger, getDrawEvents } = createRouter({ isFingerDrawingEnabled: true });
    sendFinger('down');
    sendStylus('down');
    expect(getDrawEvents()).toEqual(['finger down', 'finger cancel', 'stylus down']);
  });

  test.each([
    [0, 0],
    [PALM_REJECTION_MS, 1],
  ])('a finger that lands %i ms after a stylus stroke scrolls %i times', (delayMs, expectedCount) => {
    const { sendStylus, sendFinger, advanceTime, getActions } = createRouter();
    sendStylus('down');
    sendStylus('up');
    advanceTime(delayMs);
    sendFinger('down', 0);
    sendFinger('move', 100);
    expect(getActions('moveViewport')).toHaveLength(expectedCount);
  });

  test('ignores a resting palm once the stylus lands in another pane', () => {
    const { sendFinger, rejectPalms, getActions } = createRouter();
    sendFinger('down', 0);
    rejectPalms();
    sendFinger('move', 100);
    expect(getActions('moveViewport')).toEqual([]);
  });

  test('ends a stylus stroke once when the system cancels it twice', () => {
    const { sendStylus, getDrawEvents } = createRouter();
    sendStylus('down');
    sendStylus('cancel');
    sendStylus('cancel');
    expect(getDrawEvents()).toEqual(['stylus down', 'stylus up']);
  });

  test('ends a stroke at the last pressure before the lift', () => {
    const { sendStylus, getActions } = createRouter();
    sendStylus('down', 0, 0.8);
    sendStylus('up', 0, 0);
    expect(getActions('draw')[1]?.sample.pressure).toBe(0.8);
  });

  test('draws with a mouse while finger drawing is off', () => {
    const { sendMouse, getDrawEvents } = createRouter();
    sendMouse('down');
    expect(getDrawEvents()).toEqual(['mouse down']);
  });

  test('continues an established finger stroke when a second finger lands', () => {
    const { sendFinger, sendSecondFinger, advanceTime, getDrawEvents } = createRouter({ isFingerDrawingEnabled: true });
    sendFinger('down', 0);
    sendFinger('move', 100);
    advanceTime(PINCH_START_WINDOW_MS);
    sendSecondFinger('down', 300);
    sendFinger('up');
    expect(getDrawEvents()).toEqual(['finger down', 'finger move', 'finger up']);
  });

  test('never overlaps two strokes, whatever the order of events', () => {
    const event = fc.tuple(
      fc.constantFrom('sendStylus', 'sendFinger', 'sendSecondFinger'),
      fc.constantFrom('down', 'move', 'up', 'cancel'),
      fc.nat(500),
    );
    const property = fc.property(fc.array(event, { size: 'medium' }), (events) => {
      const router = createRouter({ isFingerDrawingEnabled: true });
      for (const [sender, phase, x] of events) router[sender](phase, x);
      const phases = router.getActions('draw').map(({ sample }) => sample.phase);
      expect(phases.join('')).toMatch(/^(down(move)*(up|cancel|$))*$/);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('scrolling and zooming', () => {
  test('scrolls with the stylus in read mode', () => {
    const { sendStylus, getActions } = createRouter({ hasDrawingTool: false });
    sendStylus('down', 0);
    sendStylus('move', 50);
    expect(getActions('moveViewport')).toMatchObject([{ move: { from: { x: 0 }, to: { x: 50 }, scale: 1 } }]);
  });

  test.each([
    [0, 2000],
    [200, 0],
  ])('a drag that rests for %i ms before the lift flings at %i dp per second', (restMs, expectedVelocity) => {
    const { sendFinger, advanceTime, getActions } = createRouter();
    sendFinger('down', 0);
    for (const x of [20, 40, 60]) sendFinger('move', x);
    advanceTime(restMs);
    sendFinger('up');
    expect(getActions('releaseViewport')[0]?.velocity.x).toBeCloseTo(expectedVelocity);
  });

  test.each([false, true])('zooms with two fingers when isFingerDrawingEnabled is %s', (isFingerDrawingEnabled) => {
    const { sendFinger, sendSecondFinger, getActions } = createRouter({ isFingerDrawingEnabled });
    sendFinger('down', 100);
    sendSecondFinger('down', 200);
    sendSecondFinger('move', 300);
    expect(getActions('moveViewport')).toMatchObject([{ move: { from: { x: 150 }, to: { x: 200 }, scale: 2 } }]);
  });
});

describe('taps', () => {
  test.each([
    ['reports a short touch', 0, false, 1],
    ['ignores a long touch', MAX_TAP_DURATION_MS, false, 0],
    ['ignores a touch that stops a fling', 0, true, 0],
  ])('%s', (_title, durationMs, isFlinging, expectedCount) => {
    const { sendFinger, advanceTime, getActions } = createRouter({ isFlinging });
    sendFinger('down');
    advanceTime(durationMs);
    sendFinger('up');
    expect(getActions('tap')).toHaveLength(expectedCount);
  });

  test.each([
    ['reports a two-finger tap', 'up', 1],
    ['does not count a rejected palm toward a two-finger tap', 'cancel', 0],
  ] as const)('%s', (_title, finalPhase, expectedCount) => {
    const { sendFinger, sendSecondFinger, getActions } = createRouter({ isFingerDrawingEnabled: true });
    sendFinger('down', 100);
    sendSecondFinger('down', 160);
    sendSecondFinger(finalPhase);
    sendFinger('up');
    expect(getActions('twoFingerTap')).toHaveLength(expectedCount);
  });
});
