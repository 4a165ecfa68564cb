import { randomUUID } from 'node:crypto';
import { getItemAt } from '../src/domain/collections';
import { type Annotations, NO_ANNOTATIONS } from '../src/domain/documentContent';
import type { Memo } from '../src/domain/entities/memo';
import type { Page } from '../src/domain/entities/page';
import type { Point } from '../src/domain/geometry';
import { NOMINAL_PRESSURE } from '../src/domain/ink/inkPoint';
import type { TextRun } from '../src/domain/pageText';
import type { Tool, ToolContext } from '../src/domain/tools/tool';
import { type ToolOptions, toolOptionsSchema } from '../src/domain/tools/toolOptions';
import { buildPage } from './fixtures';

export const NOTE_PAGE = buildPage('document', 0);
export const PDF_PAGE: Page = { ...NOTE_PAGE, source: 'pdf' };

export interface ToolContextOptions extends Partial<Omit<ToolContext, 'annotations' | 'options'>> {
  annotations?: Partial<Annotations>;
  options?: Partial<ToolOptions>;
  /** Makes the page a PDF page with this text layer. */
  runs?: TextRun[];
}

export function buildToolContext({ annotations, options, runs, ...fields }: ToolContextOptions = {}): ToolContext {
  return {
    page: runs ? PDF_PAGE : NOTE_PAGE,
    scale: 1,
    annotations: { ...NO_ANNOTATIONS, ...annotations },
    textLineSource: runs ? { ...PDF_PAGE, runs, raster: null } : null,
    options: toolOptionsSchema.parse({ ...options }),
    gestureSensitivity: 'medium',
    omrSessionId: null,
    startedAt: 1000,
    createId: randomUUID,
    ...fields,
  };
}

/** Runs a whole gesture through `steps`, where `'hold'` rests the pointer, and returns its result. */
export function performGesture<State, Result>(
  tool: Tool<State, Result>,
  steps: readonly (Point | 'hold')[],
  contextOptions?: ToolContextOptions,
) {
  const context = buildToolContext(contextOptions);
  let state = tool.startGesture({ p: NOMINAL_PRESSURE, ...(getItemAt(steps, 0) as Point) }, context);
  for (const step of steps.slice(1)) {
    state =
      step === 'hold'
        ? tool.holdPointer!(state, context)
        : tool.movePointer(state, { p: NOMINAL_PRESSURE, ...step }, context);
  }
  return tool.finishGesture(state, context);
}

export function buildMemo(pageId: string, fields: Partial<Memo> = {}): Memo {
  const rect = { x: 0.1, y: 0.5, w: 0.4, h: 0.02 };
  return { id: randomUUID(), pageId, createdAt: 1, ...rect, text: 'Memo', color: '#17181A', fontSize: 12, ...fields };
}
