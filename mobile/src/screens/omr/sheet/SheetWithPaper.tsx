import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { createThemedStyles } from '../../../theme/appTheme';
import { RegionOutline } from '../../reader/links/RegionOutline';
import { usePaneController } from '../../reader/pane/usePaneController';
import type { StackRoutes } from '../../routes';
import { InkTools } from '../InkTools';
import { PaperPane } from '../PaperPane';
import { useSessionValue } from '../SessionContext';
import { CardPanel } from './CardPanel';
import { SheetFrame } from './SheetFrame';

/** The fraction of the page's height that stays visible above an opened question. */
const QUESTION_MARGIN = 0.02;

type SheetWithPaperProps = StackRoutes['OmrSheet'] & { documentId: string };

export function SheetWithPaper({
  sessionId,
  documentId,
  pageId,
  questionIndex,
  questionRect,
}: SheetWithPaperProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const isReadOnly = useSessionValue((session) => session.state === 'submitted');
  const offsetY = Math.max(0, (questionRect?.y ?? 0) - QUESTION_MARGIN);
  const initialPosition = pageId === undefined ? undefined : { pageId, offsetY };
  const pane = usePaneController(documentId, { initialPosition, omrSessionId: sessionId });
  const isPaperDeleted = useStore(pane.documentStore, (state) => state.status === 'missing');
  const questionPage = useStore(pane.documentStore, (state) => state.pages.find((page) => page.id === pageId));

  if (isPaperDeleted) {
    return (
      <SheetFrame>
        <CardPanel position="alone" initialIndex={questionIndex} notice={t('omr.paperDeleted')} />
      </SheetFrame>
    );
  }
  return (
    <SheetFrame tools={!isReadOnly && <InkTools documentStore={pane.documentStore} />}>
      <View style={[styles.body, !isCompact && styles.sideBySide]}>
        <View style={styles.paper}>
          <PaperPane pane={pane} isReadOnly={isReadOnly}>
            {questionPage && questionRect && <RegionOutline pane={pane} page={questionPage} rect={questionRect} />}
          </PaperPane>
        </View>
        <CardPanel position={isCompact ? 'below' : 'beside'} initialIndex={questionIndex} />
      </View>
    </SheetFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  body: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  paper: { flex: 1.4, backgroundColor: colors.readerBackground },
}));
