import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { createScratchPage, type QuestionClips } from '../../domain/review/scratchPage';
import { useIsCompact } from '../../hooks/useIsCompact';
import { createScratchStore } from '../../stores/scratchStore';
import { createThemedStyles } from '../../theme/appTheme';
import { spacing } from '../../theme/tokens';
import { InkTools } from '../omr/InkTools';
import { createPaneController } from '../reader/pane/paneController';
import { ReaderPane } from '../reader/pane/ReaderPane';
import { useToolHost } from '../reader/tools/useToolHost';

/** The question on a page that can be written on. It is laid out once, and its ink is discarded on unmount. */
export function ScratchPane({ question }: { question: QuestionClips }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { createId } = useServices();
  const isWide = !useIsCompact();
  const [pane] = useState(() =>
    createPaneController(createScratchStore(createScratchPage(createId(), question, isWide)), {}),
  );
  const { pointerHandler, liveLayer } = useToolHost(pane);

  return (
    <View style={styles.container}>
      <View style={styles.toolBar}>
        <InkTools documentStore={pane.documentStore} />
      </View>
      <ReaderPane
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
