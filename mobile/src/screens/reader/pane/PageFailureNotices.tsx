import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { ActionButton } from '../../../components/ActionButton';
import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { UnlockPdfSheet } from '../../../components/UnlockPdfSheet';
import { useServices } from '../../../contexts/ServicesContext';
import { createThemedStyles } from '../../../theme/appTheme';
import { radius, spacing } from '../../../theme/tokens';
import { useDocumentTitle } from '../useDocumentTitle';
import { PageOverlay } from './PageOverlay';
import type { PaneController } from './paneController';

function FailureCard({ isLocked, onPress }: { isLocked: boolean; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.area}>
      <View style={styles.card}>
        <AppIcon name={isLocked ? 'lock-outline' : 'file-alert-outline'} size={28} />
        <AppText variant="bodyStrong" isCentered>
          {t(isLocked ? 'pane.locked' : 'pane.pageFailed')}
        </AppText>
        <ActionButton variant="primary" label={t(isLocked ? 'pane.enterPassword' : 'common.retry')} onPress={onPress} />
      </View>
    </View>
  );
}

/** Says why a visible PDF page is blank, and offers to unlock its file or to load it again. */
export function PageFailureNotices({ pane }: { pane: PaneController }): ReactNode {
  const { events } = useServices();
  const visiblePages = useStore(pane.store, (state) => state.visiblePages);
  const pageFailures = useStore(pane.store, (state) => state.pageFailures);
  const title = useDocumentTitle(pane.documentStore);
  const [lockedFilePath, setLockedFilePath] = useState<string | null>(null);

  useEffect(() => {
    events.on('fileUnlocked', pane.clearPageFailures);
    return () => events.off('fileUnlocked', pane.clearPageFailures);
  }, [events, pane]);

  const failedPages = visiblePages.filter((page) => pageFailures.has(page.id));
  return (
    <>
      {failedPages.map((page) => {
        const isLocked = pageFailures.get(page.id) === 'locked';
        const handlePress = isLocked ? () => setLockedFilePath(page.filePath) : pane.clearPageFailures;
        return (
          <PageOverlay key={page.id} pane={pane} page={page}>
            {() => <FailureCard isLocked={isLocked} onPress={handlePress} />}
          </PageOverlay>
        );
      })}
      {lockedFilePath !== null && (
        <UnlockPdfSheet filePath={lockedFilePath} documentTitle={title} onClose={() => setLockedFilePath(null)} />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The centre of a tall page would be below the screen.
  area: { flex: 1, maxHeight: 640, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  card: {
    alignItems: 'center',
    maxWidth: '92%',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
