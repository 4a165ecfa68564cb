import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { LoadingBlock } from '../../components/LoadingBlock';
import { spacing } from '../../theme/tokens';

export function CardSkeleton(): ReactNode {
  return <LoadingBlock style={styles.page} />;
}

const styles = StyleSheet.create({
  page: { flex: 1, margin: spacing.lg },
});
