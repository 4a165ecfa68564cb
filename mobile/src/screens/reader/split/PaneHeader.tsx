import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { useSetting } from '../../../contexts/SettingsContext';
import { createThemedStyles } from '../../../theme/appTheme';
import { MIN_TOUCH_TARGET_DP, radius, spacing } from '../../../theme/tokens';
import { useReaderState, useReaderStore } from '../ReaderContext';
import { canClosePane } from '../readerStore';

interface PaneHeaderProps {
  paneId: number;
  title: string;
  /** Buttons before the close button. */
  children?: ReactNode;
}

/** Changes or closes one pane of a split view. It renders nothing for a single pane and in focus mode. */
export function PaneHeader({ paneId, title, children }: PaneHeaderProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { openDialog, closePane } = useReaderStore();
  const isFocusMode = useSetting((settings) => settings.focusMode);
  const isSplit = useReaderState((state) => state.panes.length > 1);
  const isActive = useReaderState((state) => state.activePaneId === paneId);
  const canClose = useReaderState((state) => canClosePane(state, paneId));

  if (!isSplit || isFocusMode) return null;
  return (
    <View style={styles.header}>
      <Touchable
        aria-label={t('reader.split.changeDocument', { title })}
        aria-selected={isActive}
        onPress={() => openDialog({ kind: 'paneContent', paneId })}
        style={styles.titleButton}
      >
        {isActive && <View style={styles.activeMark} />}
        <AppText
          variant="bodyStrong"
          color={isActive ? 'label' : 'tertiaryLabel'}
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </AppText>
        <AppIcon name="chevron-down" size={18} color="secondaryLabel" />
      </Touchable>
      {children}
      {canClose && (
        <IconButton icon="close" label={t('reader.split.closePane', { title })} onPress={() => closePane(paneId)} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  titleButton: {
    minHeight: MIN_TOUCH_TARGET_DP,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginRight: 'auto',
    paddingHorizontal: spacing.md,
  },
  title: { flexShrink: 1 },
  activeMark: {
    width: 10,
    height: 10,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.link,
    backgroundColor: colors.primary,
  },
}));
