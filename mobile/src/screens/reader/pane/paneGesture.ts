import {
  type ComposedGesture,
  Gesture,
  type GestureStateManager,
  type GestureTouchEvent,
  type PanGesture,
  PointerType,
  type TouchData,
} from 'react-native-gesture-handler';
import { makeMutable, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { NOMINAL_PRESSURE } from '../../../domain/ink/inkPoint';
import { INITIAL_ROUTER_STATE, routePointer, type RouterOptions } from '../../../domain/input/pointerRouter';
import type { PointerAction, PointerKind, PointerPhase, PointerSample } from '../../../domain/input/pointerTypes';
import { applyViewportMove, type SharedViewport, startFling, stopScrolling } from './sharedViewport';

export type DrawingOptions = Omit<RouterOptions, 'isFlinging'>;

const POINTER_KINDS: Record<PointerType, PointerKind> = {
  [PointerType.TOUCH]: 'finger',
  [PointerType.STYLUS]: 'stylus',
  [PointerType.MOUSE]: 'mouse',
  [PointerType.KEY]: 'finger',
  [PointerType.OTHER]: 'finger',
};

/** `pointerType` and `pressure` come from the patch of react-native-gesture-handler. */
function createSample(touch: TouchData, phase: PointerPhase): PointerSample {
  'worklet';
  return {
    id: touch.id,
    kind: POINTER_KINDS[touch.pointerType],
    phase,
    x: touch.x,
    y: touch.y,
    pressure: touch.pressure ?? NOMINAL_PRESSURE,
    timestamp: performance.now(),
  };
}

/** Scrolls with a trackpad or a mouse wheel, which move without any touch. */
function createWheelGesture(viewport: SharedViewport): PanGesture {
  return Gesture.Pan()
    .enableTrackpadTwoFingerGesture(true)
    .onTouchesDown((_event, manager) => manager.fail())
    .onChange(({ changeX, changeY }) =>
      applyViewportMove(viewport, { from: { x: 0, y: 0 }, to: { x: changeX, y: changeY }, scale: 1 }),
    )
    .onEnd(({ velocityX, velocityY }) => startFling(viewport, { x: velocityX, y: velocityY }));
}

/** Scrolls and zooms on the UI thread, and passes every other action to `onAction` on the JavaScript thread. */
export function createPaneGesture(
  viewport: SharedViewport,
  drawingOptions: SharedValue<DrawingOptions>,
  palmRejectionEndTime: SharedValue<number>,
  onAction: (action: PointerAction) => void,
): ComposedGesture {
  const activeGesture = makeMutable(INITIAL_ROUTER_STATE.gesture);

  function performAction(action: PointerAction): void {
    'worklet';
    if (action.type === 'beginGesture') stopScrolling(viewport);
    if (action.type === 'moveViewport') applyViewportMove(viewport, action.move);
    else if (action.type === 'releaseViewport') startFling(viewport, action.velocity);
    else scheduleOnRN(onAction, action);
  }

  function routeTouches(phase: PointerPhase, event: GestureTouchEvent, manager: GestureStateManager): void {
    'worklet';
    for (const touch of event.changedTouches) {
      const options = { ...drawingOptions.get(), isFlinging: performance.now() < viewport.flingEndTime.get() };
      const previousState = { gesture: activeGesture.get(), palmRejectionEndTime: palmRejectionEndTime.get() };
      const { state, actions } = routePointer(previousState, createSample(touch, phase), options);
      activeGesture.set(state.gesture);
      palmRejectionEndTime.set(state.palmRejectionEndTime);
      for (const action of actions) performAction(action);
    }
    // The gesture never activates, because that would cancel a press on the toolbar while a palm rests on the page.
    if (event.numberOfTouches === 0) manager.fail();
  }

  const touchGesture = Gesture.Manual()
    .onTouchesDown((event, manager) => routeTouches('down', event, manager))
    .onTouchesMove((event, manager) => routeTouches('move', event, manager))
    .onTouchesUp((event, manager) => routeTouches('up', event, manager))
    .onTouchesCancelled((event, manager) => routeTouches('cancel', event, manager));

  return Gesture.Simultaneous(touchGesture, createWheelGesture(viewport));
}
