import type { Memo } from '../entities/memo';
import { clampValue, type Rect } from '../geometry';
import { denormalizeRect, normalizeRect } from '../pageSpace';
import { type Drag, getDragRect } from './drag';
import { findBoxAt } from './selection';
import { MIN_MEMO_WIDTH_PT, moveOntoPage } from './selectionEdits';
import { type AnnotationChange, createAnnotationFields, isTap, type Tool, type ToolContext } from './tool';
import { getInkStyle } from './toolOptions';

export const MEMO_FONT_SIZES_PT = [7, 8, 10, 12, 14, 18, 24, 32];

/** A tapped memo reaches the page's right margin, within these widths. */
const TAPPED_MEMO_WIDTH_PT = { minimum: 100, maximum: 240 };
const PAGE_MARGIN_PT = 16;

interface MemoState extends Drag {
  pressedMemo: Memo | undefined;
}

export type MemoResult =
  { kind: 'create' | 'edit'; memo: Memo } | { kind: 'move'; memoId: string; change: AnnotationChange };

function createMove(memo: Memo, { start, end }: Drag, { page }: ToolContext): AnnotationChange {
  const rect = denormalizeRect(memo, page);
  const movedRect = moveOntoPage({ ...rect, x: rect.x + end.x - start.x, y: rect.y + end.y - start.y }, page);
  return { before: { memos: [memo] }, after: { memos: [{ ...memo, ...normalizeRect(movedRect, page) }] } };
}

function getNewMemoRect(drag: Drag, { page, options: { memoFontSize } }: ToolContext): Rect {
  const dragRect = getDragRect(drag, page);
  if (dragRect.w >= MIN_MEMO_WIDTH_PT) return { ...dragRect, h: memoFontSize };
  const { x, y } = drag.start;
  const w = clampValue(page.width - PAGE_MARGIN_PT - x, TAPPED_MEMO_WIDTH_PT.minimum, TAPPED_MEMO_WIDTH_PT.maximum);
  return { x, y: y - memoFontSize / 2, w, h: memoFontSize };
}

function createMemo(drag: Drag, context: ToolContext): Memo {
  const { page, options } = context;
  return {
    ...createAnnotationFields(context),
    ...normalizeRect(moveOntoPage(getNewMemoRect(drag, context), page), page),
    text: '',
    color: getInkStyle(options, 'pen').color,
    fontSize: options.memoFontSize,
  };
}

/** On a memo, a tap edits it and a drag moves it. Elsewhere either one starts a memo, and a drag sets its width. */
export const memoTool: Tool<MemoState, MemoResult> = {
  startGesture: (point, context) => ({
    start: point,
    end: point,
    pressedMemo: findBoxAt(context.annotations.memos, point, context),
  }),
  movePointer: (state, point) => ({ ...state, end: point }),
  getPreview(state, context) {
    if (isTap([state.start, state.end], context.scale)) return {};
    if (state.pressedMemo) return { draft: createMove(state.pressedMemo, state, context) };
    return { region: getDragRect(state, context.page) };
  },
  finishGesture(state, context) {
    const { pressedMemo } = state;
    if (!pressedMemo) return { kind: 'create', memo: createMemo(state, context) };
    if (isTap([state.start, state.end], context.scale)) return { kind: 'edit', memo: pressedMemo };
    return { kind: 'move', memoId: pressedMemo.id, change: createMove(pressedMemo, state, context) };
  },
};

/** Composes Hangul that was pasted as separate jamo, and drops trailing blank lines. */
export function normalizeMemoText(text: string): string {
  return text.normalize('NFC').trimEnd();
}

/** Returns the change that saves `memo`, or null when there is none. A memo without text is deleted. */
export function createMemoChange(storedMemo: Memo | undefined, memo: Memo): AnnotationChange | null {
  const after = { memos: memo.text === '' ? [] : [memo] };
  if (!storedMemo) return memo.text === '' ? null : { before: {}, after };
  const isUnchanged = (['text', 'color', 'fontSize'] as const).every((field) => memo[field] === storedMemo[field]);
  return isUnchanged ? null : { before: { memos: [storedMemo] }, after };
}
