import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LoadingBlock } from '../../components/LoadingBlock';
import { spacing } from '../../theme/tokens';
import { useLibraryLayout } from './useLibraryLayout';

const ROW_COUNT = 2;

export function GridSkeleton(): ReactNode {
  const { t } = useTranslation();
  const { gutter, columnCount, thumbnailSize } = useLibraryLayout();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.grid, { paddingLeft: gutter, columnGap: gutter }]}
    >
      {Array.from({ length: ROW_COUNT * columnCount }, (_, index) => (
        <View key={index}>
          <LoadingBlock style={thumbnailSize} />
          <LoadingBlock style={styles.title} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.xxl,
    paddingTop: spacing.xxxl,
    overflow: 'hidden',
  },
  title: { width: '70%', height: 14, marginTop: spacing.md },
});
