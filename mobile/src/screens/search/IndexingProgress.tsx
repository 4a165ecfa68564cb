import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ProgressTrack } from '../../components/ProgressTrack';
import type { IndexProgress } from '../../services/search/textIndexer';
import { spacing } from '../../theme/tokens';

export function IndexingProgress({ processedPageCount, totalPageCount }: IndexProgress): ReactNode {
  const { t } = useTranslation();
  const label = t('search.indexing', { processedPageCount, totalPageCount });
  return (
    <View style={styles.progress}>
      <AppText aria-hidden variant="caption" color="tertiaryLabel">
        {label}
      </AppText>
      <ProgressTrack label={label} fraction={processedPageCount / totalPageCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 6, paddingBottom: spacing.sm },
});
