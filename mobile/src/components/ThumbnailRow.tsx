import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { LoadingBlock } from './LoadingBlock';

export const ROW_THUMBNAIL_SIZE = { width: 40, height: 56 };

const SKELETON_ROW_COUNT = 4;

interface ThumbnailRowProps {
  /** Content of `ROW_THUMBNAIL_SIZE`. */
  thumbnail: ReactNode;
  /** A string, or nested text. */
  title: ReactNode;
  description: ReactNode;
  /** Controls at the end of the row. */
  children?: ReactNode;
}

/** The layout of a document or page in a list. */
export function ThumbnailRow({ thumbnail, title, description, children }: ThumbnailRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.thumbnail}>{thumbnail}</View>
      <View style={styles.labels}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="tertiaryLabel" numberOfLines={2}>
          {description}
        </AppText>
      </View>
      {children}
    </View>
  );
}

export function ThumbnailRowSkeletons(): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.row}>
          <LoadingBlock style={ROW_THUMBNAIL_SIZE} />
          <LoadingBlock style={styles.skeletonLabel} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  thumbnail: { ...ROW_THUMBNAIL_SIZE, alignItems: 'center', justifyContent: 'center' },
  labels: { flex: 1 },
  skeletonLabel: { width: '55%', height: 16 },
});
