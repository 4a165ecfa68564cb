import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ToastHost';
import { useServices } from '../../../contexts/ServicesContext';
import { formatSourceLabel } from '../../../i18n/formatSourceLabel';
import { type ClipResult, clipWrongQuestions, type NoteTarget } from '../../../services/omr/clipWrongQuestions';
import type { SheetQuestions } from '../../../services/omr/findSheetQuestions';
import { useClipErrorToast } from '../../reader/clips/useClipErrorToast';
import { ProgressSheet } from '../ProgressSheet';
import { useSession } from '../SessionContext';

interface ClipProgressSheetProps {
  target: NoteTarget;
  sheetQuestions: SheetQuestions;
  onClose(): void;
}

/** Clips the wrong questions for as long as it is mounted, then opens the note or asks for those that are missing. */
export function ClipProgressSheet({ target, sheetQuestions, onClose }: ClipProgressSheetProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const showErrorToast = useClipErrorToast();
  const session = useSession();
  const [fraction, setFraction] = useState(0);

  function showResult({ documentId, noteId, addedCount, firstPageId, missingQuestions }: ClipResult): void {
    if (addedCount > 0) showToast({ tone: 'success', message: t('omrResult.clip.added', { count: addedCount }) });
    if (missingQuestions.length > 0) {
      navigation.navigate('OmrManualClips', { sessionId: session.id, documentId, noteId, questions: missingQuestions });
      return;
    }
    if (addedCount === 0) showToast({ message: t('omrResult.clip.nothingAdded') });
    navigation.navigate('Reader', { documentId: noteId, pageId: firstPageId });
  }

  const runClipping = useEffectEvent(async (signal: AbortSignal) => {
    try {
      const result = await clipWrongQuestions(
        services,
        { session, sheetQuestions, target, formatLabel: (source) => formatSourceLabel(source, t) },
        { signal, onProgress: (completedCount, totalCount) => setFraction(completedCount / totalCount) },
      );
      if (!signal.aborted) showResult(result);
    } catch (error) {
      if (!signal.aborted) showErrorToast(error);
    }
    if (!signal.aborted) onClose();
  });

  useEffect(() => {
    const abortController = new AbortController();
    void runClipping(abortController.signal);
    return () => abortController.abort();
  }, []);

  return (
    <ProgressSheet
      title={t('omrResult.clip.action')}
      message={t('omrResult.clip.clipping')}
      fraction={fraction}
      onCancel={onClose}
    />
  );
}
