import { z } from 'zod';
import { colorSchema } from '../entities/fields';
import type { InkStyle } from '../ink/inkPoint';

/** In the order of the tool bar. */
export const TOOL_IDS = ['read', 'pen', 'highlighter', 'eraser', 'lasso', 'clip', 'link', 'memo', 'mask'] as const;
export type ToolId = (typeof TOOL_IDS)[number];
export type InkToolId = Extract<ToolId, 'pen' | 'highlighter'>;

export const INK_PALETTES = {
  pen: {
    black: '#17181A',
    grey: '#6B7280',
    navy: '#1E3A6E',
    blue: '#1D4ED8',
    skyBlue: '#0E9BD8',
    teal: '#0D8A80',
    green: '#1F8A3B',
    brown: '#8A5230',
    orange: '#EA700C',
    red: '#DC2626',
    pink: '#E0479E',
    purple: '#7C3AED',
    yellow: '#F2B705',
    white: '#FFFFFF',
  },
  highlighter: {
    yellow: '#FFE01A',
    orange: '#FFA040',
    pink: '#FF7EB6',
    purple: '#B794FF',
    skyBlue: '#5CC4FF',
    teal: '#3FE0C5',
    green: '#9BEE3A',
  },
} as const;

type InkColorName = keyof typeof INK_PALETTES.pen;

export const INK_WIDTHS_PT = { pen: [0.6, 0.9, 1.3, 2, 3.2], highlighter: [6, 9, 13, 18, 24] } as const;
export const ERASER_SIZES = ['small', 'medium', 'large'] as const;
/** In dp, so that zooming in erases more precisely. */
export const ERASER_DIAMETERS_DP = { small: 8, medium: 18, large: 32 };
export const ERASER_MODES = ['stroke', 'partial'] as const;

export interface InkOptions {
  quickColors: [string, string, string];
  quickColorIndex: 0 | 1 | 2;
  /** In page points. */
  width: number;
}

export const QUICK_COLOR_INDEXES = [0, 1, 2] as const;

const inkOptionsSchema: z.ZodType<InkOptions> = z.object({
  quickColors: z.tuple([colorSchema, colorSchema, colorSchema]),
  quickColorIndex: z.literal(QUICK_COLOR_INDEXES),
  width: z.number().positive(),
});

const { pen, highlighter } = INK_PALETTES;

/** A missing or invalid stored value takes its default. */
export const toolOptionsSchema = z.object({
  pen: inkOptionsSchema.catch({ quickColors: [pen.black, pen.blue, pen.red], quickColorIndex: 0, width: 1.3 }),
  highlighter: inkOptionsSchema.catch({
    quickColors: [highlighter.yellow, highlighter.green, highlighter.pink],
    quickColorIndex: 0,
    width: 13,
  }),
  eraserMode: z.enum(ERASER_MODES).catch('stroke'),
  eraserSize: z.enum(ERASER_SIZES).catch('medium'),
  erasesHighlighterOnly: z.boolean().catch(false),
  memoFontSize: z.number().positive().catch(12),
});

export type ToolOptions = z.infer<typeof toolOptionsSchema>;

export function getInkStyle(options: ToolOptions, tool: InkToolId): InkStyle {
  const { quickColors, quickColorIndex, width } = options[tool];
  return { tool, color: quickColors[quickColorIndex], width };
}

/** Selects the quick colour that equals `color`, or replaces the selected quick colour when none does. */
export function selectInkColor(options: InkOptions, color: string): InkOptions {
  const quickColorIndex =
    QUICK_COLOR_INDEXES.find((index) => options.quickColors[index] === color) ?? options.quickColorIndex;
  const quickColors: InkOptions['quickColors'] = [...options.quickColors];
  quickColors[quickColorIndex] = color;
  return { ...options, quickColors, quickColorIndex };
}

export function findInkColorName(toolId: InkToolId, color: string): InkColorName | undefined {
  return Object.entries(INK_PALETTES[toolId]).find(([, value]) => value === color)?.[0] as InkColorName | undefined;
}
