import { useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { createScratchPage, type QuestionClips } from '../../domain/review/scratchPage';
import { createScratchStore } from '../../stores/scratchStore';
import { createPaneController, type PaneController } from '../reader/pane/paneController';

/** Lays `question` out on a scratch page, and again when `isWide` changes. A page with ink keeps its layout. */
export function useScratchPane(question: QuestionClips, isWide: boolean): PaneController {
  const { createId } = useServices();
  const createPane = (): PaneController =>
    createPaneController(createScratchStore(createScratchPage(createId(), question, isWide)), {});
  const [pane, setPane] = useState(createPane);
  const [wasWide, setWasWide] = useState(isWide);

  if (isWide !== wasWide) {
    setWasWide(isWide);
    if (!pane.documentStore.getState().canUndo) setPane(createPane());
  }
  return pane;
}
