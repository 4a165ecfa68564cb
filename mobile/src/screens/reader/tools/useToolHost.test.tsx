import { act, screen, userEvent } from '@testing-library/react-native';
import { createRef, Profiler, useImperativeHandle } from 'react';
import { buildMask } from '../../../../test/fixtures';
import { openTestDocument } from '../../../../test/openTestDocument';
import { renderWithRuntime } from '../../../../test/renderWithRuntime';
import { buildCursivePoints } from '../../../../test/strokeFixtures';
import { ToolProvider } from '../../../contexts/ToolProvider';
import type { Point } from '../../../domain/geometry';
import { writeDocumentEdit } from '../../../services/documents/applyDocumentEdit';
import { createPaneController } from '../pane/paneController';
import type { PanePointerEvent } from '../pane/panePointer';
import { ToolButtons } from './toolbar/ToolButtons';
import { type ToolHost, useToolHost } from './useToolHost';

const POINT_ON_STROKE = { x: 100, y: 105 };
const POINT_ON_MASK = { x: 100, y: 190 };

async function renderHost() {
  const testDocument = await openTestDocument();
  const { services, store, page } = testDocument;
  const pane = createPaneController(store, { omrSessionId: 'attempt' });
  const hostRef = createRef<ToolHost>();
  const onRender = jest.fn();
  const onTap = jest.fn(() => true);

  function Host() {
    const host = useToolHost(pane, [{ onTap }]);
    useImperativeHandle(hostRef, () => host);
    return host.overlay;
  }

  function buildEvent(point: Point): PanePointerEvent {
    const pageFrame = { x: 0, y: 0, w: page.width, h: page.height };
    return { page, pageFrame, scale: 1, pagePoint: point, pressure: 0.5 };
  }

  await renderWithRuntime(
    <ToolProvider>
      <Profiler id="tools" onRender={onRender}>
        <ToolButtons />
        <Host />
      </Profiler>
    </ToolProvider>,
    { services },
  );

  return {
    ...testDocument,
    pane,
    onRender,
    onTap,
    selectTool: (name: string) => userEvent.press(screen.getByRole('radio', { name })),
    tapPage: (point: Point) => act(() => hostRef.current!.onTap(buildEvent(point))),
    sendPointer: (phase: 'Down' | 'Move' | 'Up' | 'Cancel', point: Point = POINT_ON_STROKE) =>
      act(() => hostRef.current!.pointerHandler![`onPointer${phase}`](buildEvent(point))),
  };
}

test('draws and commits a stroke without a React render', async () => {
  const { sendPointer, onRender, getDisplayedStrokes } = await renderHost();
  onRender.mockClear();
  sendPointer('Down');
  for (const point of buildCursivePoints(POINT_ON_STROKE)) sendPointer('Move', point);
  sendPointer('Up');
  expect(getDisplayedStrokes()).toMatchObject([{ tool: 'pen', omrSessionId: 'attempt' }]);
  expect(onRender).not.toHaveBeenCalled();
});

test('finishes a stroke with the tool that started it', async () => {
  const { sendPointer, selectTool, getDisplayedStrokes } = await renderHost();
  sendPointer('Down');
  await selectTool('Lasso');
  sendPointer('Up');
  expect(getDisplayedStrokes()).toHaveLength(1);
});

test('saves a stroke whose page backup has deleted meanwhile', async () => {
  const { services, store, page, sendPointer, readStoredStrokes } = await renderHost();
  sendPointer('Down');
  await writeDocumentEdit(services.database, { documentId: store.documentId, before: { pages: [page] }, after: {} }, 1);
  await act(store.loadDocument);
  sendPointer('Up');
  await act(store.flushEdits);
  expect(await readStoredStrokes()).toHaveLength(1);
});

test('restores the ink when an erasure is cancelled', async () => {
  const { sendPointer, selectTool, addStroke, store, getDisplayedStrokes } = await renderHost();
  const stroke = addStroke();
  await selectTool('Eraser');
  sendPointer('Down');
  expect(store.getState().draft?.before.strokes).toEqual([stroke]);
  sendPointer('Cancel');
  expect(store.getState().draft).toBeNull();
  expect(getDisplayedStrokes()).toEqual([stroke]);
});

test('passes a tap to extensions only in read mode', async () => {
  const { tapPage, selectTool, onTap } = await renderHost();
  tapPage(POINT_ON_STROKE);
  await selectTool('Read');
  tapPage(POINT_ON_STROKE);
  expect(onTap).toHaveBeenCalledTimes(1);
});

test('reveals a tapped mask instead of following a link under it', async () => {
  const { tapPage, selectTool, onTap, store, page, pane } = await renderHost();
  const mask = buildMask(page.id);
  store.applyEdit({ before: {}, after: { masks: [mask] } });
  await selectTool('Read');
  tapPage(POINT_ON_MASK);
  expect(pane.store.getState().revealedMaskIds).toEqual(new Set([mask.id]));
  expect(onTap).not.toHaveBeenCalled();
});
