import { renderHook } from '@testing-library/react-native';
import { buildClip } from '../../../test/fixtures';
import { buildStroke } from '../../../test/strokeFixtures';
import { createTestServices } from '../../../test/testServices';
import { ServicesContext } from '../../contexts/ServicesContext';
import { useScratchPane } from './useScratchPane';

const QUESTION = { passageParts: [], questionParts: [{ ...buildClip('note-page'), width: 240, height: 100 }] };

async function renderWidePane() {
  const services = await createTestServices();
  const { result, rerender } = renderHook((isWide: boolean) => useScratchPane(QUESTION, isWide), {
    initialProps: true,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  return { getStore: () => result.current.documentStore, setIsWide: rerender };
}

test('a page without ink becomes narrower with the window', async () => {
  const { getStore, setIsWide } = await renderWidePane();
  const [widePage] = getStore().getState().pages;

  setIsWide(false);

  expect(getStore().getState().pages[0]!.width).toBeLessThan(widePage!.width);
});

test('a page keeps its ink when the window becomes narrow', async () => {
  const { getStore, setIsWide } = await renderWidePane();
  const pageId = getStore().getState().pages[0]!.id;
  getStore().applyEdit({ before: {}, after: { strokes: [buildStroke(pageId)] } });

  setIsWide(false);

  expect(getStore().getState().annotationsByPageId.get(pageId)?.strokes).toHaveLength(1);
});
