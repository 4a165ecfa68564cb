import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Page } from '../domain/entities/page';
import { useThumbnail } from '../hooks/useThumbnail';
import { createThemedStyles } from '../theme/appTheme';
import { radius } from '../theme/tokens';
import { AppIcon } from './AppIcon';
import { StoredImage } from './StoredImage';

interface PageThumbnailProps {
  page: Page;
  /** The page is fitted into this width and `height`, in dp. */
  width: number;
  height?: number;
  /** An earlier image, displayed until the current one has loaded. */
  placeholderPath?: string | null;
}

/** A small picture of a page with its annotations. */
export function PageThumbnail({ page, width, height = Infinity, placeholderPath }: PageThumbnailProps): ReactNode {
  const styles = useStyles();
  const { data: currentPath, isError } = useThumbnail(page);
  const path = currentPath ?? placeholderPath;
  const isLocked = currentPath === null;
  const scale = Math.min(width / page.width, height / page.height);
  const pageStyle = {
    width: page.width * scale,
    height: page.height * scale,
    borderRadius: Math.min(radius.sm, width / 12),
    backgroundColor: page.backgroundColor,
  };
  return (
    <View aria-hidden style={[styles.page, pageStyle]}>
      {path ? <StoredImage path={path} resizeMode="stretch" style={StyleSheet.absoluteFill} /> : null}
      {(isLocked || isError) && (
        <View style={styles.unavailable}>
          <AppIcon name={isLocked ? 'lock-outline' : 'image-off-outline'} color="tertiaryLabel" />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  page: { overflow: 'hidden', borderWidth: 1, borderColor: colors.divider, boxShadow: shadows.soft },
  unavailable: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.cardMuted },
}));
