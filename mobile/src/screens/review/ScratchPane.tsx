import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { QuestionClips } from '../../domain/review/scratchPage';
import { useIsCompact } from '../../hooks/useIsCompact';
import { createThemedStyles } from '../../theme/appTheme';
import { spacing } from '../../theme/tokens';
import { InkTools } from '../omr/InkTools';
import { ReaderPane } from '../reader/pane/ReaderPane';
import { useToolHost } from '../reader/tools/useToolHost';
import { useScratchPane } from './useScratchPane';

/** The question on a page that can be written on. Its ink is discarded on unmount. */
export function ScratchPane({ question }: { question: QuestionClips }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const pane = useScratchPane(question, !useIsCompact());
  const { pointerHandler, liveLayer } = useToolHost(pane);

  return (
    <View style={styles.container}>
      <View style={styles.toolBar}>
        <InkTools documentStore={pane.documentStore} />
      </View>
      <ReaderPane
        key={pane.documentStore.documentId}
        pane={pane}
        layout={1}
        label={t('review.scratchPage')}
        pointerHandler={pointerHandler}
        liveLayer={liveLayer}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, backgroundColor: colors.readerBackground },
  toolBar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
