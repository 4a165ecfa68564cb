import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { LoadFailure } from '../../components/LoadFailure';
import { LoadingBlock } from '../../components/LoadingBlock';
import { StatusMessage } from '../../components/StatusMessage';
import { spacing } from '../../theme/tokens';
import { PageIndicator } from '../reader/chrome/PageIndicator';
import type { PaneController } from '../reader/pane/paneController';
import { ReaderPane } from '../reader/pane/ReaderPane';
import type { ToolExtension } from '../reader/tools/toolExtension';
import { useToolHost } from '../reader/tools/useToolHost';

interface PaperPaneProps {
  pane: PaneController;
  isReadOnly?: boolean;
  extensions?: readonly ToolExtension[];
  /** Views above the pages. */
  children?: ReactNode;
}

function LoadedPaper({ pane, isReadOnly, extensions, children }: PaperPaneProps): ReactNode {
  const { overlay, ...toolProps } = useToolHost(pane, extensions);
  return (
    <ReaderPane {...(!isReadOnly && toolProps)} pane={pane} layout={1} isReadOnly={isReadOnly}>
      {children}
      <PageIndicator pane={pane} />
      {!isReadOnly && overlay}
    </ReaderPane>
  );
}

/** A sheet's paper, connected to the active tool. */
export function PaperPane(props: PaperPaneProps): ReactNode {
  const { t } = useTranslation();
  const { documentStore } = props.pane;
  switch (useStore(documentStore, (state) => state.status)) {
    case 'loading':
      return <LoadingBlock style={styles.loadingPage} />;
    case 'failed':
      return <LoadFailure onRetry={documentStore.loadDocument} />;
    case 'missing':
      return <StatusMessage icon="file-hidden" title={t('reader.missing.title')} message={t('omr.paperDeleted')} />;
    case 'ready':
      return <LoadedPaper {...props} />;
  }
}

const styles = StyleSheet.create({
  loadingPage: { flex: 1, margin: spacing.lg },
});
