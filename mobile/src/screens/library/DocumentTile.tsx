import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { DocumentThumbnail } from '../../components/DocumentThumbnail';
import { Touchable } from '../../components/Touchable';
import type { Document } from '../../domain/entities/document';
import { useToday } from '../../hooks/useToday';
import { formatDocumentSummary } from '../../i18n/formatDocumentSummary';
import { createThemedStyles } from '../../theme/appTheme';
import { lightPalette } from '../../theme/palettes';
import { MIN_TOUCH_TARGET_DP, radius, spacing } from '../../theme/tokens';
import { useLibraryLayout } from './useLibraryLayout';
import type { LibraryState } from './useLibraryState';

interface DocumentTileProps extends Pick<LibraryState, 'toggleSelection' | 'setDialog'> {
  document: Document;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
}

export const DocumentTile = memo(function DocumentTile({
  document,
  isSelected,
  toggleSelection,
  setDialog,
}: DocumentTileProps): ReactNode {
  const styles = useStyles();
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { thumbnailSize, gutter } = useLibraryLayout();
  const isSelecting = isSelected !== undefined;
  // The summary's "Today" and "Yesterday" expire at midnight.
  useToday();
  const summary = formatDocumentSummary(document, i18n);
  const openMenu = (): void => setDialog({ kind: 'documentMenu', document });

  return (
    <View style={styles.tile}>
      <Touchable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-label={`${document.title}, ${summary}`}
        aria-checked={isSelected}
        onPress={() =>
          isSelecting ? toggleSelection(document.id) : navigation.navigate('Reader', { documentId: document.id })
        }
        onLongPress={isSelecting ? undefined : openMenu}
        style={{ width: thumbnailSize.width }}
      >
        <View>
          <DocumentThumbnail document={document} {...thumbnailSize} />
          {isSelecting && (
            <View style={[styles.checkbox, isSelected && styles.checkedCheckbox]}>
              {isSelected && <AppIcon name="check-bold" size={16} color="onPrimary" />}
            </View>
          )}
        </View>
        <AppText variant="captionStrong" numberOfLines={3} style={styles.title}>
          {document.title}
        </AppText>
        <AppText variant="caption" color="tertiaryLabel">
          {summary}
        </AppText>
      </Touchable>
      {!isSelecting && (
        <Touchable
          aria-label={t('library.itemOptions', { name: document.title })}
          onPress={openMenu}
          style={[styles.menuButton, { top: thumbnailSize.height, paddingRight: gutter / 2 - spacing.xs }]}
        >
          <AppIcon name="dots-vertical" size={18} color="tertiaryLabel" />
        </Touchable>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { alignItems: 'center', paddingBottom: spacing.xl },
  title: { marginTop: 10, paddingRight: spacing.lg },
  menuButton: {
    position: 'absolute',
    right: 0,
    width: MIN_TOUCH_TARGET_DP,
    height: MIN_TOUCH_TARGET_DP,
    alignItems: 'flex-end',
    paddingTop: 10,
  },
  checkbox: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    // The page under it is light in both themes.
    borderColor: lightPalette.tertiaryLabel,
    backgroundColor: lightPalette.card,
  },
  checkedCheckbox: { borderColor: colors.onPrimary, backgroundColor: colors.primary },
}));
