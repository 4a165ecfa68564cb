import { act } from '@testing-library/react-native';
import { openTestDocument } from '../../../../test/openTestDocument';
import { renderWithRuntime } from '../../../../test/renderWithRuntime';
import type { Page } from '../../../domain/entities/page';
import type { PagePictures } from './pagePictures';
import { createPaneController } from './paneController';
import { usePagePictures } from './usePagePictures';

jest.mock('../../../rendering/pageFonts', () => ({ loadPageFonts: () => new Promise(() => undefined) }));

const PANE_SIZE = { width: 400, height: 2000 };

async function renderFirstPage() {
  const { services, store, page } = await openTestDocument();
  const pane = createPaneController(store, {});
  pane.updateArrangement(PANE_SIZE, 1, 0);
  const onRender = jest.fn<void, [PagePictures[]]>();

  function Pictures() {
    onRender(usePagePictures(pane, undefined));
    return null;
  }

  async function changePage(fields: Partial<Page>) {
    await act(async () => {
      store.applyEdit({ before: { pages: [page] }, after: { pages: [{ ...page, ...fields }] } });
      pane.updateArrangement(PANE_SIZE, 1, 0);
    });
  }

  await renderWithRuntime(<Pictures />, { services });
  const getPictures = () => onRender.mock.lastCall?.[0].find((pictures) => pictures.page.id === page.id);
  return { changePage, getPictures };
}

test('records a displayed page again when its template changes', async () => {
  const { changePage, getPictures } = await renderFirstPage();
  await changePage({ templateId: 'errorNoteFull' });
  expect(getPictures()?.page.templateId).toBe('errorNoteFull');
});

test('keeps the pictures of a page that only moves', async () => {
  const { changePage, getPictures } = await renderFirstPage();
  const initialPictures = getPictures();
  await changePage({ index: 1 });
  expect(getPictures()).toBe(initialPictures);
});
