import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { PageThumbnail } from '../../../components/PageThumbnail';
import type { Page } from '../../../domain/entities/page';
import type { Point, Size } from '../../../domain/geometry';
import { createThemedStyles } from '../../../theme/appTheme';
import { radius } from '../../../theme/tokens';

interface DraggedPageProps {
  page: Page;
  size: Size;
  pointer: SharedValue<Point>;
}

/** The thumbnail that follows the pointer while a page is dragged. */
export function DraggedPage({ page, size: { width, height }, pointer }: DraggedPageProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = pointer.get();
    return { transform: [{ translateX: x - width / 2 }, { translateY: y - height / 2 }, { rotate: '-3deg' }] };
  });
  return (
    <Animated.View
      role="img"
      aria-label={t('reader.pages.moveTitle', { pageNumber: page.index + 1 })}
      style={[styles.page, positionStyle]}
    >
      <PageThumbnail page={page} width={width} height={height} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  page: {
    position: 'absolute',
    borderRadius: radius.sm + 1,
    borderWidth: 1,
    borderColor: colors.outline,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
}));
