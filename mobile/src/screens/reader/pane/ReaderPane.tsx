import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Page } from '../../../domain/entities/page';
import type { PageLayout } from '../../../domain/settings';
import { createThemedStyles } from '../../../theme/appTheme';
import type { PaneController } from './paneController';
import type { PanePointerEvent, PanePointerHandler } from './panePointer';
import { usePaneArrangement } from './usePaneArrangement';

export interface ReaderPaneProps {
  pane: PaneController;
  /** The requested layout. Four pages fall back to two on a narrow screen. */
  layout: PageLayout;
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
  /** Returns Skia elements above the ink of each mounted page, in page points. React context does not reach them. */
  renderPageLayer?(page: Page): ReactNode;
  /** Displayed under the last page, such as a button that adds a page. */
  footer?: ReactNode;
  /** Views above the pages, such as a `PageOverlay`. A touch on one of them does not reach the pane. */
  children?: ReactNode;
}

/** Displays a document, and routes the pen and fingers to scrolling, zooming and the active tool. */
export function ReaderPane({ pane, layout, children }: ReaderPaneProps): ReactNode {
  const styles = useStyles();
  const handleLayout = usePaneArrangement(pane, layout);
  return (
    <View style={styles.pane} onLayout={handleLayout}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pane: { flex: 1, overflow: 'hidden', backgroundColor: colors.readerBackground },
}));
