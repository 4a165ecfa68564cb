import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { LoadFailure } from '../../../components/LoadFailure';
import { LoadingBlock } from '../../../components/LoadingBlock';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { useServices } from '../../../contexts/ServicesContext';
import { listPages } from '../../../db/repositories/pageRepository';
import type { Document } from '../../../domain/entities/document';
import type { Page } from '../../../domain/entities/page';
import { formatPageRange, parsePageNumber } from '../../../domain/pageNumbers';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { spacing } from '../../../theme/tokens';
import { PageCell } from '../pages/PageCell';
import { PageGrid } from '../pages/PageGrid';

interface TargetPageSheetProps {
  targetDocument: Document;
  /** The page that the thumbnails open at. */
  initialPageId?: string;
  onSelect(page: Page): void;
  onBack(): void;
  onClose(): void;
}

export function TargetPageSheet({
  targetDocument: { id, title, pageCount },
  initialPageId,
  onSelect,
  onBack,
  onClose,
}: TargetPageSheetProps): ReactNode {
  const { t } = useTranslation();
  const { database } = useServices();
  const [text, setText] = useState('');
  const query = useLocalQuery({
    queryKey: ['linkTargetPages', id],
    queryFn: () => listPages(database, id),
    dependsOn: ['page'],
  });
  const typedIndex = parsePageNumber(text, pageCount);
  const typedPage = typedIndex === null ? undefined : query.data?.[typedIndex];
  const revealedPage = typedPage ?? query.data?.find((page) => page.id === initialPageId);

  const actions = <ActionButton icon="chevron-left" label={t('links.otherDocument')} onPress={onBack} />;
  return (
    <Sheet title={title} maxWidth={600} isScrollable={false} actions={actions} onClose={onClose}>
      <TextField
        label={t('links.choosePage')}
        value={text}
        placeholder={formatPageRange({ firstIndex: 0, lastIndex: pageCount - 1 })}
        errorMessage={text !== '' && typedIndex === null ? t('reader.goTo.outOfRange', { pageCount }) : null}
        inputMode="numeric"
        enterKeyHint="done"
        onChangeText={setText}
        onSubmitEditing={() => typedPage && onSelect(typedPage)}
      />
      <View style={styles.grid}>
        {query.isPending && <LoadingBlock style={styles.skeleton} />}
        {query.isError && <LoadFailure onRetry={query.refetch} />}
        {query.isSuccess && (
          <PageGrid
            pages={query.data}
            revealedPage={revealedPage}
            renderCell={(page, grid) => (
              <PageCell page={page} grid={grid} isCurrent={page === revealedPage} onPress={() => onSelect(page)} />
            )}
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { height: 420, flexShrink: 1, marginHorizontal: -spacing.sm, marginBottom: -spacing.md },
  skeleton: { flex: 1, margin: spacing.sm },
});
