import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LoadingBlock } from '../../components/LoadingBlock';
import { RowGroup } from '../../components/RowGroup';
import { MIN_TOUCH_TARGET_DP, radius, spacing } from '../../theme/tokens';

const ROW_COUNT = 5;

export function PaperListSkeleton({ gutter }: { gutter: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, { paddingHorizontal: gutter }]}
    >
      <LoadingBlock style={styles.heading} />
      <RowGroup>
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <View key={index} style={styles.row}>
            <LoadingBlock style={styles.icon} />
            <View style={styles.lines}>
              <LoadingBlock style={styles.title} />
              <LoadingBlock style={styles.details} />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, gap: spacing.md, paddingTop: spacing.xl, overflow: 'hidden' },
  heading: { width: 44, height: 12 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  icon: { width: MIN_TOUCH_TARGET_DP, height: MIN_TOUCH_TARGET_DP, borderRadius: radius.md },
  lines: { flex: 1, maxWidth: 320, gap: spacing.sm },
  title: { width: '65%', height: 14 },
  details: { width: '90%', height: 10 },
});
