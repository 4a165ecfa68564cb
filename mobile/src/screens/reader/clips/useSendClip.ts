import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { playHapticTick } from '../../../components/haptics';
import { showToast } from '../../../components/ToastHost';
import { useDocumentRegistry } from '../../../contexts/DocumentRegistryProvider';
import { useServices } from '../../../contexts/ServicesContext';
import { useSettingsStore } from '../../../contexts/SettingsContext';
import { listDocumentClips } from '../../../db/repositories/clipRepository';
import type { ClipDraft } from '../../../domain/clips/clipDraft';
import { getClipPosition } from '../../../domain/clips/clipPosition';
import { findExistingClip } from '../../../domain/clips/planClips';
import type { Clip } from '../../../domain/entities/clip';
import type { Document } from '../../../domain/entities/document';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { addClipsToNote, type ClipDrop } from '../../../services/clips/addClipsToNote';
import { jumpToPosition } from '../links/linkJumps';
import type { PaneController } from '../pane/paneController';
import { useReaderStore } from '../ReaderContext';
import { findOtherPane } from '../readerStore';
import { findPaneRect, getRegionPage } from './paneRegions';
import { useClipErrorToast } from './useClipErrorToast';
import { useCreateErrorNote } from './useCreateErrorNote';

export interface ClipDestination {
  /** Null creates an error note beside the source document. */
  note: Document | null;
  drop?: ClipDrop;
}

interface AddedClip {
  note: Document;
  clip: Clip;
  /** False for a passage that the note already held. */
  isNew: boolean;
}

function isClipVisible(pane: PaneController, clip: Clip): boolean {
  const { width, height } = pane.store.getState().settledView.paneSize;
  const rect = findPaneRect(pane, clip);
  return rect !== null && rect.x >= 0 && rect.y >= 0 && rect.x < width && rect.y + rect.h <= height;
}

/** Returns a mutation that adds the clip selected in the pane `paneId` to a note, and shows where it went. */
export function useSendClip(
  paneId: number,
  pane: PaneController,
  loadDraft: () => Promise<ClipDraft>,
): UseMutationResult<AddedClip, unknown, ClipDestination> {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const readerStore = useReaderStore();
  const settingsStore = useSettingsStore();
  const { flushAllEdits } = useDocumentRegistry();
  const isCompact = useIsCompact();
  const createErrorNote = useCreateErrorNote(pane);

  async function addClip(destination: ClipDestination): Promise<AddedClip> {
    const draft = await loadDraft();
    const note = destination.note ?? (await createErrorNote());
    // Free slots are read from the database, so it must hold the latest ink and pages.
    await flushAllEdits();
    const clips = await addClipsToNote(services, { documentId: note.id, drafts: [draft], drop: destination.drop });
    // Any passage comes before the draft's own parts.
    const newClip = clips.at(-draft.parts.length);
    const clip = newClip ?? findExistingClip(await listDocumentClips(services.database, note.id), draft);
    if (!clip) throw new Error(`note ${note.id} has no clip of ${draft.sourceLabel}`);
    return { note, clip, isNew: newClip !== undefined };
  }

  /** Returns whether the other pane displays the note. */
  function showInOtherPane({ note, clip }: AddedClip): boolean {
    const otherPane = findOtherPane(readerStore.getState(), paneId);
    const controller = otherPane?.controller;
    if (!otherPane || controller?.documentStore.getState().document?.id !== note.id) return false;
    const { pageId, offsetY } = getClipPosition(clip);
    if (!isClipVisible(controller, clip)) controller.scrollToPage(pageId, offsetY);
    readerStore.updatePane(otherPane.id, { highlightedRegion: { page: getRegionPage(controller, clip), rect: clip } });
    // Undo acts on the active pane.
    readerStore.activatePane(otherPane.id);
    return true;
  }

  function openNote({ note, clip }: AddedClip): void {
    const position = { ...getClipPosition(clip), documentId: note.id };
    const canSplit = !isCompact && readerStore.getState().panes.length === 1;
    // The toast outlives the reader.
    if (!navigation.isFocused()) navigation.navigate('Reader', position);
    else if (canSplit)
      readerStore.openInOtherPane({ kind: 'document', documentId: note.id, initialPosition: position });
    else jumpToPosition(readerStore, readerStore.getState().activePaneId, position);
  }

  function confirmClip(addedClip: AddedClip): void {
    const { id, title } = addedClip.note;
    settingsStore.setState({ lastClipNoteId: id });
    playHapticTick();
    const openAction = { label: t('clips.open'), onPress: () => openNote(addedClip) };
    const action = showInOtherPane(addedClip) ? undefined : openAction;
    const message = t(addedClip.isNew ? 'clips.added' : 'clips.passageExists', { title });
    showToast({ tone: 'success', message, action });
  }

  return useMutation({
    // Mutations of one scope run in turn, so two quick clips cannot take the same slot.
    scope: { id: 'addClip' },
    mutationFn: addClip,
    onSuccess: confirmClip,
    onError: useClipErrorToast(),
  });
}
