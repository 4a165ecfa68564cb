import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { PageLayout } from '../../../domain/settings';
import { createThemedStyles } from '../../../theme/appTheme';
import { useDocumentTitle } from '../useDocumentTitle';
import { InkCanvases } from './InkCanvases';
import { PageBackgrounds } from './PageBackgrounds';
import { PageFailureNotices } from './PageFailureNotices';
import type { PaneController } from './paneController';
import { FOOTER_HEIGHT_DP, PaneFooter } from './PaneFooter';
import type { PanePointerEvent, PanePointerHandler } from './panePointer';
import { SaveErrorBanner } from './SaveErrorBanner';
import { usePaneArrangement } from './usePaneArrangement';
import { usePaneGesture } from './usePaneGesture';
import { useReadingProgress } from './useReadingProgress';

export interface ReaderPaneProps {
  pane: PaneController;
  /** The requested layout. Four pages fall back to two on a narrow screen. */
  layout: PageLayout;
  /** The accessibility label. The default names the document. */
  label?: string;
  /** Receives the drawing pointer. Without a handler the pane is in read mode, where the pen scrolls too. */
  pointerHandler?: PanePointerHandler | null;
  /** Forces read mode, and disables the two-finger tap that undoes. */
  isReadOnly?: boolean;
  /** Reports a tap on a page by a pointer that does not draw. */
  onTap?(event: PanePointerEvent): void;
  /** Reports that a gesture of any kind began in the pane. */
  onActivate?(): void;
  /** Skia elements above the ink, in pane coordinates. Changing them does not redraw the committed ink. */
  liveLayer?: ReactNode;
  /** Fills the "Reviewed" marks of error-note pages. The key is the id of a question's first clip. */
  reviewCounts?: ReadonlyMap<string, number>;
  /** Displayed under the last page, such as a button that adds a page. */
  footer?: ReactNode;
  /** Views above the pages, such as a `PageOverlay`. A touch on one of them does not reach the pane. */
  children?: ReactNode;
}

/** Displays a document, and routes the pen and fingers to scrolling, zooming and the active tool. */
export function ReaderPane({
  pane,
  layout,
  label,
  liveLayer,
  reviewCounts,
  footer,
  children,
  ...pointerListeners
}: ReaderPaneProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { documentStore, captureRef } = pane;
  const title = useDocumentTitle(documentStore);
  useReadingProgress(pane);
  const handleLayout = usePaneArrangement(pane, layout, footer ? FOOTER_HEIGHT_DP : 0);
  const gesture = usePaneGesture(pane, pointerListeners);

  return (
    <View role="region" aria-label={label ?? t('pane.label', { title })} style={styles.pane} onLayout={handleLayout}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.pane}>
          <View ref={captureRef} collapsable={false} style={styles.pages}>
            <PageBackgrounds pane={pane} />
            <InkCanvases pane={pane} liveLayer={liveLayer} reviewCounts={reviewCounts} />
          </View>
        </View>
      </GestureDetector>
      <PageFailureNotices pane={pane} />
      {footer && <PaneFooter pane={pane}>{footer}</PaneFooter>}
      {children}
      <SaveErrorBanner documentStore={documentStore} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pane: { flex: 1, overflow: 'hidden' },
  pages: { flex: 1, pointerEvents: 'none', backgroundColor: colors.readerBackground },
}));
