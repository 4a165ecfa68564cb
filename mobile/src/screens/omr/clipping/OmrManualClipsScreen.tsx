import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { ActionButton } from '../../../components/ActionButton';
import { IconButton } from '../../../components/IconButton';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { StackScreenFrame } from '../../../components/StackScreenFrame';
import { useActiveToolId, useToolStore } from '../../../contexts/ToolProvider';
import { getItemAt } from '../../../domain/collections';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { createThemedStyles } from '../../../theme/appTheme';
import { spacing } from '../../../theme/tokens';
import { ClipNotice } from '../../reader/clips/ClipNotice';
import { useClipTool } from '../../reader/clips/useClipTool';
import { usePaneController } from '../../reader/pane/usePaneController';
import type { StackRoutes, StackScreenProps } from '../../routes';
import { PaperPane } from '../PaperPane';
import { SessionProvider } from '../SessionContext';
import { SelectedQuestion } from './SelectedQuestion';

const TOOLS = [
  { toolId: 'read', icon: 'hand-back-right-outline' },
  { toolId: 'clip', icon: 'content-cut' },
] as const;

/** Activates the clip tool while it is mounted, and lets the student switch to scrolling with one finger. */
function ClipToolSwitch(): ReactNode {
  const { t } = useTranslation();
  const toolStore = useToolStore();
  const activeToolId = useActiveToolId();

  useEffect(() => {
    const previousToolId = toolStore.getState().activeToolId;
    toolStore.setState({ activeToolId: 'clip' });
    return () => toolStore.setState({ activeToolId: previousToolId });
  }, [toolStore]);

  return TOOLS.map(({ toolId, icon }) => (
    <IconButton
      key={toolId}
      role="radio"
      aria-checked={toolId === activeToolId}
      icon={icon}
      label={t(`tools.names.${toolId}`)}
      variant={toolId === activeToolId ? 'primary' : 'plain'}
      onPress={() => toolStore.setState({ activeToolId: toolId })}
    />
  ));
}

function ManualClipSteps({ documentId, noteId, questions }: StackRoutes['OmrManualClips']): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation<StackScreenProps<'OmrManualClips'>['navigation']>();
  const isCompact = useIsCompact();
  const [stepIndex, setStepIndex] = useState(0);
  const { questionNumber, nearbyPageId } = getItemAt(questions, stepIndex);
  const initialPosition = nearbyPageId === undefined ? undefined : { pageId: nearbyPageId, offsetY: 0 };
  const pane = usePaneController(documentId, { initialPosition });
  const { tools, selectionStore } = useClipTool(pane);
  const { selection, isSearching } = useStore(selectionStore);
  const openNote = (): void => navigation.replace('Reader', { documentId: noteId });

  function finishStep(): void {
    selectionStore.clearSelection();
    const nextQuestion = questions[stepIndex + 1];
    if (!nextQuestion) return openNote();
    setStepIndex(stepIndex + 1);
    if (nextQuestion.nearbyPageId && nextQuestion.nearbyPageId !== nearbyPageId) {
      pane.scrollToPage(nextQuestion.nearbyPageId);
    }
  }

  const controls = (
    <>
      <ClipToolSwitch />
      <ActionButton variant="plain" label={t('omrResult.clip.skip')} onPress={finishStep} style={styles.skipButton} />
      <ActionButton label={t('common.done')} onPress={openNote} />
    </>
  );
  return (
    <StackScreenFrame
      title={t('omrResult.clip.manualTitle', { questionNumber })}
      subtitle={t('omrResult.clip.manualProgress', { position: stepIndex + 1, totalCount: questions.length })}
      actions={!isCompact && controls}
    >
      <View style={styles.hintBar}>
        <NoticeBanner icon="gesture" message={t('omrResult.clip.manualHint')} />
      </View>
      <PaperPane pane={pane} extensions={[{ tools }]}>
        {isSearching && <ClipNotice isBusy message={t('clips.searching')} />}
        {selection && (
          <SelectedQuestion
            key={selection.id}
            pane={pane}
            selection={selection}
            selectionStore={selectionStore}
            noteId={noteId}
            questionNumber={questionNumber}
            onAdded={finishStep}
          />
        )}
      </PaperPane>
      {isCompact && <View style={styles.bottomBar}>{controls}</View>}
    </StackScreenFrame>
  );
}

/** Leads the student through the wrong questions that were not found, to swipe or lasso each. */
export function OmrManualClipsScreen({ route: { params } }: StackScreenProps<'OmrManualClips'>): ReactNode {
  return (
    <SessionProvider sessionId={params.sessionId}>
      <ManualClipSteps {...params} />
    </SessionProvider>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hintBar: { padding: spacing.sm, backgroundColor: colors.card },
  skipButton: { marginLeft: 'auto' },
  bottomBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));
