import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../contexts/ServicesContext';
import { formatSourceLabel } from '../../../i18n/formatSourceLabel';
import { clipSheetQuestions } from '../../../services/omr/clipWrongQuestions';
import { ClipMenu } from '../../reader/clips/ClipMenu';
import { ClipNotice } from '../../reader/clips/ClipNotice';
import type { ClipSelection, ClipSelectionStore } from '../../reader/clips/clipSelectionStore';
import { SelectionFrames } from '../../reader/clips/SelectionFrames';
import { useClipErrorToast } from '../../reader/clips/useClipErrorToast';
import type { PaneController } from '../../reader/pane/paneController';
import { useSession } from '../SessionContext';

interface SelectedQuestionProps {
  pane: PaneController;
  selection: ClipSelection;
  selectionStore: ClipSelectionStore;
  noteId: string;
  questionNumber: number;
  onAdded(): void;
}

/** The frames and menu of a selection, until the student confirms that it is question `questionNumber`. */
export function SelectedQuestion({
  pane,
  selection,
  selectionStore,
  noteId,
  questionNumber,
  onAdded,
}: SelectedQuestionProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const session = useSession();
  const { regions, includesPassage, passageRegions } = selection;
  const addition = useMutation({
    mutationFn: () =>
      clipSheetQuestions(services, {
        session,
        target: { noteId },
        questions: [{ questionNumber, regions, passageRegions: includesPassage ? passageRegions : [] }],
        formatLabel: (source) => formatSourceLabel(source, t),
      }),
    onError: useClipErrorToast(),
  });
  return (
    <>
      <SelectionFrames
        pane={pane}
        selection={selection}
        isAdjustable={!addition.isPending}
        onAdjust={selectionStore.updateSelection}
      />
      {addition.isPending ? (
        <ClipNotice isBusy message={t('clips.adding')} />
      ) : (
        <ClipMenu
          pane={pane}
          // A lasso is rendered from the PDF like a swipe, so the menu must not offer to include the marks.
          selection={{ ...selection, kind: 'question' }}
          selectionStore={selectionStore}
          sendLabel={t('omrResult.clip.manualConfirm', { questionNumber })}
          onSend={() => addition.mutate(undefined, { onSuccess: onAdded })}
        />
      )}
    </>
  );
}
