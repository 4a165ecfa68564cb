import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LibraryOverview, ReadingProgress } from '../../services/library/loadLibraryOverview';
import { spacing } from '../../theme/tokens';
import { ReviewShortcut } from './ReviewShortcut';
import { ShortcutCard } from './ShortcutCard';

function ContinueCard({ document, pageIndex }: ReadingProgress): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ShortcutCard
      icon="book-open-outline"
      title={t('library.continue.title', { title: document.title })}
      description={t('library.continue.position', { pageNumber: pageIndex + 1, pageCount: document.pageCount })}
      onPress={() => navigation.navigate('Reader', { documentId: document.id })}
    />
  );
}

/** The row of cards above the documents. It has no height while no card applies. */
export function ShortcutCards({ overview }: { overview: LibraryOverview }): ReactNode {
  const { hasReviewCards, readingProgress } = overview;
  return (
    <View style={styles.row}>
      {hasReviewCards && <ReviewShortcut />}
      {readingProgress && <ContinueCard {...readingProgress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
});
