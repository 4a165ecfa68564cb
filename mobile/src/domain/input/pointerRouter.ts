/**
 * Decides what each pointer does. At most one gesture is active, and a pointer that is not part of it, such as a
 * resting palm, is ignored until it lifts. Every function is a worklet, so that scrolling stays on the UI thread.
 */
import { getDistance } from '../geometry';
import {
  addPointer,
  beginNavigation,
  continueNavigation,
  type NavigationGesture,
  TOUCH_SLOP_DP,
} from './navigationGesture';
import type { PointerAction, PointerSample } from './pointerTypes';

/** A touch this soon after a stylus stroke is the writing hand shifting. */
export const PALM_REJECTION_MS = 250;

/** A stylus that is held still sends no events, and its pane can close before it lifts. */
const STYLUS_CONTACT_TIMEOUT_MS = 2000;

/** The two fingers of a pinch land within this time of each other. */
export const PINCH_START_WINDOW_MS = 200;

interface DrawingGesture {
  type: 'drawing';
  downSample: PointerSample;
  lastSample: PointerSample;
  hasMoved: boolean;
}

export interface RouterState {
  gesture: DrawingGesture | NavigationGesture | null;
  palmRejectionEndTime: number;
}

export interface RouterOptions {
  /** False in read mode, where every pointer scrolls. */
  hasDrawingTool: boolean;
  isFingerDrawingEnabled: boolean;
  /** A touch that stops a fling is not a tap. */
  isFlinging: boolean;
}

export interface RouterResult {
  state: RouterState;
  actions: PointerAction[];
}

export const INITIAL_ROUTER_STATE: RouterState = { gesture: null, palmRejectionEndTime: 0 };

function beginGesture(state: RouterState, sample: PointerSample, options: RouterOptions): RouterResult {
  'worklet';
  const isDrawing = options.hasDrawingTool && (sample.kind !== 'finger' || options.isFingerDrawingEnabled);
  if (!isDrawing) {
    const gesture = beginNavigation(sample, !options.isFlinging);
    return { state: { ...state, gesture }, actions: [{ type: 'beginGesture' }] };
  }
  return {
    state: { ...state, gesture: { type: 'drawing', downSample: sample, lastSample: sample, hasMoved: false } },
    actions: [{ type: 'beginGesture' }, { type: 'draw', sample }],
  };
}

function createCancelAction({ lastSample }: DrawingGesture): PointerAction {
  'worklet';
  return { type: 'draw', sample: { ...lastSample, phase: 'cancel' } };
}

function isFingerGesture(gesture: DrawingGesture | NavigationGesture): boolean {
  'worklet';
  const firstPointer = gesture.type === 'drawing' ? gesture : gesture.pointers[0];
  return firstPointer?.downSample.kind === 'finger';
}

/** A second finger turns a finger stroke that has only just begun into a pinch or a two-finger tap. */
function addFingerToDrawing(state: RouterState, drawing: DrawingGesture, sample: PointerSample): RouterResult {
  'worklet';
  const isEstablished = drawing.hasMoved && sample.timestamp - drawing.downSample.timestamp > PINCH_START_WINDOW_MS;
  if (isEstablished) return { state, actions: [] };
  const gesture = addPointer(beginNavigation(drawing.lastSample, !drawing.hasMoved), sample);
  return { state: { ...state, gesture }, actions: [createCancelAction(drawing)] };
}

function routePointerDown(state: RouterState, sample: PointerSample, options: RouterOptions): RouterResult {
  'worklet';
  const { gesture } = state;
  if (!gesture) return beginGesture(state, sample, options);
  if (!isFingerGesture(gesture)) return { state, actions: [] };

  if (sample.kind !== 'finger') {
    // The fingers that landed before the stylus were a palm.
    const result = beginGesture(state, sample, options);
    return gesture.type === 'drawing'
      ? { ...result, actions: [createCancelAction(gesture), ...result.actions] }
      : result;
  }
  if (gesture.type === 'drawing') return addFingerToDrawing(state, gesture, sample);
  return { state: { ...state, gesture: addPointer(gesture, sample) }, actions: [] };
}

function continueDrawing(state: RouterState, drawing: DrawingGesture, sample: PointerSample): RouterResult {
  'worklet';
  const { downSample, lastSample } = drawing;
  if (sample.id !== downSample.id) return { state, actions: [] };
  if (sample.phase === 'move') {
    const hasMoved = drawing.hasMoved || getDistance(downSample, sample) > TOUCH_SLOP_DP;
    const gesture = { ...drawing, lastSample: sample, hasMoved };
    return { state: { ...state, gesture }, actions: [{ type: 'draw', sample }] };
  }
  const isStylus = downSample.kind === 'stylus';
  // The system can cancel the stylus together with a palm, and reports no pressure once the tip has lifted.
  const finalSample: PointerSample = {
    ...sample,
    phase: isStylus ? 'up' : sample.phase,
    pressure: lastSample.pressure,
  };
  return { state: { ...state, gesture: null }, actions: [{ type: 'draw', sample: finalSample }] };
}

function updateGesture(state: RouterState, sample: PointerSample, options: RouterOptions): RouterResult {
  'worklet';
  if (sample.phase === 'down') return routePointerDown(state, sample, options);
  if (!state.gesture) return { state, actions: [] };
  if (state.gesture.type === 'drawing') return continueDrawing(state, state.gesture, sample);
  const { gesture, actions } = continueNavigation(state.gesture, sample);
  return { state: { ...state, gesture }, actions };
}

export function routePointer(state: RouterState, sample: PointerSample, options: RouterOptions): RouterResult {
  'worklet';
  const { kind, phase, timestamp } = sample;
  if (kind === 'stylus' && options.hasDrawingTool) {
    const durationMs = phase === 'down' || phase === 'move' ? STYLUS_CONTACT_TIMEOUT_MS : PALM_REJECTION_MS;
    return updateGesture({ ...state, palmRejectionEndTime: timestamp + durationMs }, sample, options);
  }
  const isPalm = kind === 'finger' && timestamp < state.palmRejectionEndTime;
  return updateGesture(state, isPalm ? { ...sample, phase: 'cancel' } : sample, options);
}
