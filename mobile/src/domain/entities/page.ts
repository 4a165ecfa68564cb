import { z } from 'zod';
import type { Size } from '../geometry';
import { colorSchema, idSchema, storedFilePathSchema } from './fields';

export const PAGE_SOURCES = ['pdf', 'template'] as const;

/** `errorNote` has two question slots; `errorNoteFull` has one slot that fills the page. */
export const TEMPLATE_IDS = ['blank', 'lined', 'grid', 'errorNote', 'errorNoteFull'] as const;
export type TemplateId = (typeof TEMPLATE_IDS)[number];

export const PAPER_SIZES = ['A4', 'letter', 'B5'] as const;
export type PaperSize = (typeof PAPER_SIZES)[number];

/** Sizes in points. B5 is the 182 × 257 mm size that Korean workbooks use. */
export const PAPER_DIMENSIONS: Record<PaperSize, Size> = {
  A4: { width: 595.28, height: 841.89 },
  letter: { width: 612, height: 792 },
  B5: { width: 515.91, height: 728.5 },
};

export const DEFAULT_PAGE_COLOR = '#FFFFFF';

export const pageSchema = z.object({
  id: idSchema,
  documentId: idSchema,
  index: z.number().int().min(0),
  source: z.enum(PAGE_SOURCES),
  /** The document that a merged page was inserted from. */
  sourceDocId: idSchema.nullable(),
  filePath: storedFilePathSchema.nullable(),
  /** The zero-based index of this page in `filePath`. */
  sourcePageIndex: z.number().int().min(0).nullable(),
  templateId: z.enum(TEMPLATE_IDS).nullable(),
  size: z.enum(PAPER_SIZES).nullable(),
  /** The displayed size in points, after cropping and rotation. */
  width: z.number().positive(),
  height: z.number().positive(),
  backgroundColor: colorSchema,
});

export type Page = z.infer<typeof pageSchema>;

export type PagePosition = Pick<Page, 'id' | 'documentId' | 'index'>;

export interface TemplateOptions {
  templateId: TemplateId;
  size: PaperSize;
  backgroundColor: string;
}

export interface PdfPageSource extends Size {
  filePath: string;
  sourcePageIndex: number;
}

export type PdfPage = Page & PdfPageSource;

export function isPdfPage(page: Page): page is PdfPage {
  return page.source === 'pdf';
}

export function createTemplatePage(
  position: PagePosition,
  { templateId, size, backgroundColor }: TemplateOptions,
): Page {
  return {
    ...position,
    ...PAPER_DIMENSIONS[size],
    source: 'template',
    sourceDocId: null,
    filePath: null,
    sourcePageIndex: null,
    templateId,
    size,
    backgroundColor,
  };
}

export function createPdfPage(position: PagePosition, source: PdfPageSource): PdfPage {
  return {
    ...position,
    ...source,
    source: 'pdf',
    sourceDocId: null,
    templateId: null,
    size: null,
    backgroundColor: DEFAULT_PAGE_COLOR,
  };
}
