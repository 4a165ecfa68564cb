import { act, renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand';
import { createPdfPage, type Page, PAPER_DIMENSIONS } from '../../../domain/entities/page';
import { INITIAL_PANE_STATE } from './paneState';
import { PRELOAD_DELAY_MS, UNMOUNT_DELAY_MS, usePdfViewPages } from './usePdfViewPages';

function buildPdfPage(index: number) {
  const source = { ...PAPER_DIMENSIONS.A4, filePath: 'files/exam.pdf', sourcePageIndex: index };
  return createPdfPage({ id: `page-${index}`, documentId: 'document', index }, source);
}

const firstPage = buildPdfPage(0);
const secondPage = buildPdfPage(1);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderOnFirstPage() {
  const store = createStore(() => INITIAL_PANE_STATE);
  store.setState({ visiblePages: [firstPage], mountedPages: [firstPage, secondPage] });
  const { result } = renderHook(() => usePdfViewPages({ store }));
  const flingTo = (page: Page) =>
    act(() => store.setState({ visiblePages: [page], mountedPages: [page], isMoving: true }));
  return { result, flingTo };
}

test('mounts a neighbour after the visible page', () => {
  const { result } = renderOnFirstPage();
  expect(result.current).toEqual([firstPage]);
  act(() => jest.advanceTimersByTime(PRELOAD_DELAY_MS));
  expect(result.current).toEqual([firstPage, secondPage]);
});

test('mounts no view while the pane moves', () => {
  const { result, flingTo } = renderOnFirstPage();
  flingTo(secondPage);
  act(() => jest.advanceTimersByTime(PRELOAD_DELAY_MS));
  expect(result.current).not.toContain(secondPage);
});

test('unmounts a view only after it has been idle', () => {
  const { result, flingTo } = renderOnFirstPage();
  flingTo(secondPage);
  expect(result.current).toEqual([firstPage]);
  act(() => jest.advanceTimersByTime(UNMOUNT_DELAY_MS));
  expect(result.current).toEqual([]);
});
