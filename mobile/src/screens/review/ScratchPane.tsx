import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '../../components/IconButton';
import { useServices } from '../../contexts/ServicesContext';
import { createScratchPage, type QuestionClips } from '../../domain/review/scratchPage';
import type { ToolId } from '../../domain/tools/toolOptions';
import { useIsCompact } from '../../hooks/useIsCompact';
import { createScratchStore } from '../../stores/scratchStore';
import { createThemedStyles } from '../../theme/appTheme';
import { spacing } from '../../theme/tokens';
import { createPaneController } from '../reader/pane/paneController';
import { ReaderPane } from '../reader/pane/ReaderPane';
import { ToolButtons } from '../reader/tools/toolbar/ToolButtons';
import { useToolHost } from '../reader/tools/useToolHost';

const SCRATCH_TOOL_IDS: readonly ToolId[] = ['read', 'pen', 'highlighter', 'eraser'];

/** The question on a page that can be written on. It is laid out once, and its ink is discarded on unmount. */
export function ScratchPane({ question }: { question: QuestionClips }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { createId } = useServices();
  const isWide = !useIsCompact();
  const [pane] = useState(() =>
    createPaneController(createScratchStore(createScratchPage(createId(), question, isWide)), {}),
  );
  const canUndo = useStore(pane.documentStore, (state) => state.canUndo);
  const { pointerHandler, liveLayer } = useToolHost(pane);

  return (
    <View style={styles.container}>
      <View style={styles.toolBar}>
        <IconButton icon="undo" label={t('common.undo')} disabled={!canUndo} onPress={pane.documentStore.undoEdit} />
        <ToolButtons toolIds={SCRATCH_TOOL_IDS} />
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
