import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../contexts/ServicesContext';
import { listDocuments } from '../db/repositories/libraryRepository';
import type { Document } from '../domain/entities/document';
import { createSearchKey } from '../domain/search/searchKey';
import { useLocalQuery } from '../hooks/useLocalQuery';
import { formatDocumentSummary } from '../i18n/formatDocumentSummary';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { DocumentThumbnail } from './DocumentThumbnail';
import { ListRow } from './ListRow';
import { LoadFailure } from './LoadFailure';
import type { MenuItem } from './MenuSheet';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { ROW_THUMBNAIL_SIZE, ThumbnailRow, ThumbnailRowSkeletons } from './ThumbnailRow';
import { Touchable } from './Touchable';

interface DocumentPickerSheetProps {
  title: string;
  /** Only the documents for which this returns true are listed. */
  filter?(document: Document): boolean;
  /** Rows above the documents, such as one that creates a note. */
  extraActions?: readonly MenuItem[];
  /** The caller closes the sheet after this, and after an extra action. */
  onSelect(document: Document): void;
  onClose(): void;
}

/** A searchable list of the library's documents, most recently opened first. */
export function DocumentPickerSheet({
  title,
  filter = () => true,
  extraActions = [],
  onSelect,
  onClose,
}: DocumentPickerSheetProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { database } = useServices();
  const [searchText, setSearchText] = useState('');
  const query = useLocalQuery({
    queryKey: ['documentChoices'],
    queryFn: () => listDocuments(database, { scope: { kind: 'all' }, sortOrder: 'lastOpened' }),
    dependsOn: ['document'],
  });
  const searchKey = createSearchKey(searchText);
  const documents = query.data?.filter(
    (document) => filter(document) && (searchKey === '' || createSearchKey(document.title).includes(searchKey)),
  );

  const actionRows = (
    <View>
      {extraActions.map((action) => (
        <ListRow key={action.label} {...action} />
      ))}
    </View>
  );
  const emptyMessage = (
    <AppText isCentered color="tertiaryLabel" style={styles.emptyMessage}>
      {t(searchKey === '' ? 'library.picker.empty' : 'library.picker.noMatches')}
    </AppText>
  );
  return (
    <Sheet title={title} maxWidth={520} isScrollable={false} onClose={onClose}>
      <SearchField value={searchText} placeholder={t('library.picker.search')} onChangeText={setSearchText} />
      <View style={styles.list}>
        {query.isError ? (
          <LoadFailure onRetry={query.refetch} />
        ) : (
          <FlashList
            data={documents}
            keyExtractor={(document) => document.id}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            ListHeaderComponent={actionRows}
            ListEmptyComponent={query.isPending ? <ThumbnailRowSkeletons /> : emptyMessage}
            renderItem={({ item: document }) => (
              <Touchable onPress={() => onSelect(document)}>
                <ThumbnailRow
                  title={document.title}
                  description={formatDocumentSummary(document, i18n)}
                  thumbnail={<DocumentThumbnail document={document} {...ROW_THUMBNAIL_SIZE} />}
                />
              </Touchable>
            )}
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // A fixed height keeps the search field still while the results change.
  list: { height: 420, flexShrink: 1, marginHorizontal: -spacing.lg },
  emptyMessage: { padding: spacing.xxl },
});
