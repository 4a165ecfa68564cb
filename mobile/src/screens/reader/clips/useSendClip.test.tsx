import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Button } from 'react-native';
import { openTestDocument } from '../../../../test/openTestDocument';
import { renderWithRuntime } from '../../../../test/renderWithRuntime';
import { showToast } from '../../../components/ToastHost';
import { DocumentRegistryProvider } from '../../../contexts/DocumentRegistryProvider';
import { listClipsFromSource } from '../../../db/repositories/clipRepository';
import type { ClipDraft } from '../../../domain/clips/clipDraft';
import type { Page } from '../../../domain/entities/page';
import { createPaneController, type PaneController } from '../pane/paneController';
import { ReaderContext, useReaderState } from '../ReaderContext';
import { createReaderStore } from '../readerStore';
import { useSendClip } from './useSendClip';

jest.mock('../../../components/ToastHost');

function buildDraft({ id, documentId }: Page): ClipDraft {
  const source = { fromDocId: documentId, fromPageId: id, sourceRect: { x: 0.1, y: 0.1, w: 0.4, h: 0.2 } };
  const part = { ...source, imagePath: `files/${'0'.repeat(64)}.png`, width: 240, height: 120 };
  return { parts: [part], passage: null, sourceLabel: 'Paper · No. 1', questionNumber: 1, answer: null };
}

function SendButton({ pane, draft }: { pane: PaneController; draft: ClipDraft }) {
  const paneId = useReaderState((state) => state.activePaneId);
  const sending = useSendClip(paneId, pane, async () => draft);
  return <Button title="Send" onPress={() => sending.mutate({ note: null })} />;
}

test("the confirmation's action opens the note beside its source", async () => {
  const { services, store, page } = await openTestDocument();
  const readerStore = createReaderStore({ kind: 'document', documentId: page.documentId }, 1);
  await renderWithRuntime(
    <DocumentRegistryProvider>
      <ReaderContext value={readerStore}>
        <SendButton pane={createPaneController(store, {})} draft={buildDraft(page)} />
      </ReaderContext>
    </DocumentRegistryProvider>,
    { services },
  );
  await userEvent.press(screen.getByRole('button'));
  await waitFor(() => expect(showToast).toHaveBeenCalled());

  act(() => jest.mocked(showToast).mock.lastCall?.[0].action?.onPress());

  const [addedClip] = await listClipsFromSource(services.database, page.documentId);
  expect(readerStore.getState().panes).toMatchObject([
    { content: { documentId: page.documentId } },
    { content: { documentId: addedClip!.noteId } },
  ]);
});
