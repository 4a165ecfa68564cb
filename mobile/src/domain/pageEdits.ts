import type { DocumentEdit } from './documentEdit';
import { DEFAULT_PAGE_COLOR, type Page, type TemplateOptions } from './entities/page';

/** `index` is the index that the page has after the move. */
export function createPageMove(page: Page, index: number): DocumentEdit {
  return { documentId: page.documentId, before: { pages: [page] }, after: { pages: [{ ...page, index }] } };
}

/** Returns the template for a page that follows `page`: the same paper, or lined A4 after a PDF page. */
export function getFollowingTemplate({ templateId, size, backgroundColor }: Page): TemplateOptions {
  if (templateId === null || size === null) {
    return { templateId: 'lined', size: 'A4', backgroundColor: DEFAULT_PAGE_COLOR };
  }
  return { templateId, size, backgroundColor };
}
