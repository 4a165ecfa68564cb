import { createTemplatePage, type Page, type TemplateId } from '../entities/page';

const PAGE_GROWTH_FACTOR = 1.05;

/** Creates a template page with the paper size and colour of `referencePage`. */
export function createMatchingPage(referencePage: Page, id: string, index: number, templateId: TemplateId): Page {
  const { documentId, size, backgroundColor } = referencePage;
  return createTemplatePage({ id, documentId, index }, { templateId, size: size ?? 'A4', backgroundColor });
}

/** Enlarges `page` until `isLargeEnough` holds. Cutting an oversized clip instead could split a line of text. */
export function enlargePage(page: Page, isLargeEnough: (page: Page) => boolean): Page {
  let enlargedPage = page;
  while (!isLargeEnough(enlargedPage)) {
    enlargedPage = {
      ...page,
      width: enlargedPage.width * PAGE_GROWTH_FACTOR,
      height: enlargedPage.height * PAGE_GROWTH_FACTOR,
    };
  }
  return enlargedPage;
}
