import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ToastHost';
import { useServices } from '../../../contexts/ServicesContext';
import { normalizePoint } from '../../../domain/pageSpace';
import { PdfError } from '../../../domain/pdfError';
import { type LinkResult, linkTool } from '../../../domain/tools/linkTool';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { findTappedLink, type PageTap, type TappedLink } from '../../../services/links/findTappedLink';
import type { PaneController } from '../pane/paneController';
import type { PanePointerEvent } from '../pane/panePointer';
import { useReaderStore } from '../ReaderContext';
import { bindTool, type ToolExtension } from '../tools/toolExtension';
import { clearFocus, selectItems, type ToolFocusStore } from '../tools/toolFocus';
import { jumpToPosition } from './linkJumps';

/** Adds the link tool to a pane, and follows the link, clip or internal PDF link under a tap in read mode. */
export function useLinkExtension(paneId: number, pane: PaneController): ToolExtension {
  const { t } = useTranslation();
  const services = useServices();
  const readerStore = useReaderStore();
  const showError = useErrorToast();
  /** A busy PDF worker answers late, after the user has tapped again or left the document. */
  const latestTapRef = useRef<PageTap | null>(null);

  useEffect(
    () => () => {
      latestTapRef.current = null;
    },
    [pane],
  );

  function followLink({ target, offsetY, rect }: TappedLink): void {
    if (!target) {
      showToast({ tone: 'warning', message: t('links.missingTarget') });
      return;
    }
    const { page } = target;
    jumpToPosition(
      readerStore,
      paneId,
      { documentId: page.documentId, pageId: page.id, offsetY },
      rect && { page, rect },
    );
  }

  async function followLinkAt({ page, pagePoint }: PanePointerEvent): Promise<void> {
    const tap = { page, annotations: pane.getAnnotations(page.id), point: normalizePoint(pagePoint, page) };
    latestTapRef.current = tap;
    try {
      const link = await findTappedLink(services, tap);
      if (link && latestTapRef.current === tap) followLink(link);
    } catch (error) {
      // Most taps are on no link, so an unreadable PDF page is not worth a message each time.
      if (error instanceof PdfError) services.reportError(error);
      else showError(error);
    }
  }

  function handleToolResult(result: LinkResult, { page }: PanePointerEvent, focusStore: ToolFocusStore): void {
    const hadSelection = focusStore.getState().focus !== null;
    clearFocus(focusStore);
    if (result?.kind === 'create') {
      readerStore.openDialog({ kind: 'linkTarget', area: result.area });
    } else if (result?.kind === 'select') {
      const { link } = result;
      readerStore.openDialog({ kind: 'linkMenu', link, onEditArea: () => selectItems(focusStore, page, [link.id]) });
    } else if (!hadSelection) {
      showToast({ message: t('links.hint') });
    }
  }

  return {
    tools: { link: bindTool(linkTool, handleToolResult) },
    onTap(event) {
      void followLinkAt(event);
      return true;
    },
  };
}
