import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../../contexts/PlatformContext';
import { useServices } from '../../../contexts/ServicesContext';
import type { ClipDraft } from '../../../domain/clips/clipDraft';
import type { SourceLabelFormatter } from '../../../domain/clips/clipSource';
import { getItemAt } from '../../../domain/collections';
import { formatSourceLabel } from '../../../i18n/formatSourceLabel';
import { captureLasso } from '../../../services/clips/captureLasso';
import { captureQuestions } from '../../../services/clips/captureQuestions';
import { DocumentNotFoundError } from '../../../services/documents/applyDocumentEdit';
import type { PaneController } from '../pane/paneController';
import type { ClipSelection } from './clipSelectionStore';
import { capturePaneRegion, getRegionPage } from './paneRegions';

interface ClipDraftLoader {
  /** Undefined until the capture has finished. */
  draft: ClipDraft | undefined;
  /** Waits for the capture. It also resolves after the component has unmounted. */
  loadDraft(): Promise<ClipDraft>;
}

/** Captures `selection` whenever it changes, so that its images are ready by the time it is dropped. */
export function useClipDraft(
  pane: PaneController,
  selection: ClipSelection,
  onError: (error: Error) => void,
): ClipDraftLoader {
  const { t } = useTranslation();
  const services = useServices();
  const queryClient = useQueryClient();
  const { captureView } = usePlatform();
  const { documentId } = pane.documentStore;
  const formatLabel: SourceLabelFormatter = (source) => formatSourceLabel(source, t);

  async function captureLassoDraft(): Promise<ClipDraft> {
    const { document, pages: documentPages } = pane.documentStore.getState();
    if (!document) throw new DocumentNotFoundError(documentId);
    const region = getItemAt(selection.regions, 0);
    const page = getRegionPage(pane, region);
    const screenshot = selection.includesMarks ? await capturePaneRegion(pane, region, captureView) : null;
    return captureLasso(services, { document, documentPages, page, rect: region, screenshot, formatLabel });
  }

  async function captureSwipeDraft(): Promise<ClipDraft> {
    // A page that was merged in a moment ago may not have its row yet.
    await pane.documentStore.flushEdits();
    const question = { ...selection, passageRegions: selection.includesPassage ? selection.passageRegions : [] };
    const drafts = await captureQuestions(services, { documentId, questions: [question], formatLabel });
    return { ...getItemAt(drafts, 0), isPassage: selection.kind === 'passage' };
  }

  const draftQuery = queryOptions({
    queryKey: ['clipDraft', selection],
    queryFn: selection.kind === 'lasso' ? captureLassoDraft : captureSwipeDraft,
  });
  const { data: draft, error } = useQuery(draftQuery);

  const handleError = useEffectEvent(onError);
  useEffect(() => {
    if (error) handleError(error);
  }, [error]);

  return { draft, loadDraft: () => queryClient.fetchQuery(draftQuery) };
}
