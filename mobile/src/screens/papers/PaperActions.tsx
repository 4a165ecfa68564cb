import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import type { AppIconName } from '../../components/AppIcon';
import { IconButton } from '../../components/IconButton';
import { showToast } from '../../components/ToastHost';
import { useDownloadStore } from '../../contexts/DownloadsContext';
import type { PaperCopy } from '../../db/repositories/paperCopyRepository';
import type { PastPaper } from '../../domain/entities/pastPaper';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useIsCompact } from '../../hooks/useIsCompact';
import { usePaperDownload } from '../../hooks/usePaperDownload';
import type { DownloadProgress } from '../../stores/downloadStore';
import { spacing } from '../../theme/tokens';

const ACTION_ICONS = {
  download: 'tray-arrow-down',
  resume: 'refresh',
  practise: 'dots-grid',
  open: 'check',
  restore: 'restore',
} satisfies Record<string, AppIconName>;

type PaperAction = keyof typeof ACTION_ICONS;

interface PaperActionsProps {
  paper: PastPaper;
  copy: PaperCopy | undefined;
  progress: DownloadProgress | undefined;
}

function PaperButton({ action, title, onPress }: { action: PaperAction; title: string; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const label = t(`papers.actions.${action}`);
  const accessibilityLabel = t('papers.actionLabel', { action: label, title });
  const icon = ACTION_ICONS[action];
  const isIconOnly = isCompact && action !== 'practise' && action !== 'open';
  if (isIconOnly) return <IconButton variant="muted" icon={icon} label={accessibilityLabel} onPress={onPress} />;
  return (
    <ActionButton
      variant={action === 'practise' && !isCompact ? 'plain' : 'secondary'}
      icon={icon}
      label={label}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={isCompact ? styles.compactButton : styles.wideButton}
    />
  );
}

export function PaperActions({ paper, copy, progress }: PaperActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const downloadStore = useDownloadStore();
  const downloadPaper = usePaperDownload();
  const showErrorToast = useErrorToast();
  const { title } = paper;
  const openDocument = (documentId: string): void => navigation.navigate('Reader', { documentId });

  async function savePaper(): Promise<void> {
    const documentId = await downloadPaper(paper, 'questions');
    // A student who has moved on to a document is not interrupted.
    if (documentId === null || !navigation.isFocused()) return;
    const action = { label: t('papers.actions.open'), onPress: () => openDocument(documentId) };
    showToast({ tone: 'success', message: t('papers.saved'), action });
  }

  async function restorePaper(): Promise<void> {
    const documentId = await downloadPaper(paper, 'questions');
    if (documentId !== null) openDocument(documentId);
  }

  if (copy?.isInTrash) return <PaperButton action="restore" title={title} onPress={restorePaper} />;
  if (copy) {
    const { documentId } = copy;
    return (
      <View style={[styles.copyActions, isCompact && styles.separateLine]}>
        <PaperButton action="practise" title={title} onPress={() => navigation.navigate('OmrSetup', { documentId })} />
        <PaperButton action="open" title={title} onPress={() => openDocument(documentId)} />
      </View>
    );
  }
  if (!progress) return <PaperButton action="download" title={title} onPress={savePaper} />;
  return (
    <>
      <IconButton
        icon="close"
        label={t('papers.actionLabel', { action: t('papers.actions.cancel'), title })}
        onPress={() => downloadStore.getState().cancelDownload(paper.id).catch(showErrorToast)}
      />
      {progress.isPaused && <PaperButton action="resume" title={title} onPress={savePaper} />}
    </>
  );
}

const styles = StyleSheet.create({
  copyActions: { flexDirection: 'row', gap: spacing.md },
  separateLine: { width: '100%', flexWrap: 'wrap' },
  compactButton: { flexGrow: 1, paddingHorizontal: spacing.sm },
  wideButton: { minWidth: 128 },
});
