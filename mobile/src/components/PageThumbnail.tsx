import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Page } from '../domain/entities/page';
import { createThemedStyles } from '../theme/appTheme';
import { radius } from '../theme/tokens';

interface PageThumbnailProps {
  page: Page;
  /** The page is fitted into this width and `height`, in dp. */
  width: number;
  height?: number;
}

/** A small picture of a page with its annotations. */
export function PageThumbnail({ page, width, height = Infinity }: PageThumbnailProps): ReactNode {
  const styles = useStyles();
  const scale = Math.min(width / page.width, height / page.height);
  const pageStyle = {
    width: page.width * scale,
    height: page.height * scale,
    borderRadius: Math.min(radius.sm, width / 12),
    backgroundColor: page.backgroundColor,
  };
  return <View aria-hidden style={[styles.page, pageStyle]} />;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  page: { overflow: 'hidden', borderWidth: 1, borderColor: colors.divider, boxShadow: shadows.soft },
}));
