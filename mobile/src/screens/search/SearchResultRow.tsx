import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable } from 'react-native';
import { AppText } from '../../components/AppText';
import { DocumentThumbnail } from '../../components/DocumentThumbnail';
import { PageThumbnail } from '../../components/PageThumbnail';
import { StatusTag } from '../../components/StatusTag';
import { ROW_THUMBNAIL_SIZE, ThumbnailRow } from '../../components/ThumbnailRow';
import type { Document } from '../../domain/entities/document';
import { createSnippet, type Snippet } from '../../domain/search/snippet';
import { formatDocumentSummary } from '../../i18n/formatDocumentSummary';
import type { SearchResult } from '../../services/search/searchLibrary';
import { createThemedStyles } from '../../theme/appTheme';
import { radius, spacing } from '../../theme/tokens';
import type { TextVariant } from '../../theme/typography';

function SnippetText({ snippet, variant }: { snippet: Snippet; variant: TextVariant }): ReactNode {
  const styles = useStyles();
  return (
    <>
      {snippet.before}
      <AppText variant={variant} color="onPrimary" style={styles.match}>
        {snippet.match}
      </AppText>
      {snippet.after}
    </>
  );
}

function TitleResult({ document, searchKey }: { document: Document; searchKey: string }): ReactNode {
  const { i18n } = useTranslation();
  const snippet = createSnippet(document.title, searchKey, document.title.length);
  return (
    <ThumbnailRow
      thumbnail={<DocumentThumbnail document={document} {...ROW_THUMBNAIL_SIZE} />}
      title={snippet ? <SnippetText snippet={snippet} variant="bodyStrong" /> : document.title}
      description={formatDocumentSummary(document, i18n)}
    />
  );
}

function PageResult({ document, pageIndex, preview }: Extract<SearchResult, { kind: 'page' }>): ReactNode {
  const { t } = useTranslation();
  return (
    <ThumbnailRow
      thumbnail={preview && <PageThumbnail page={preview.page} {...ROW_THUMBNAIL_SIZE} />}
      title={document.title}
      description={preview && <SnippetText snippet={preview.snippet} variant="captionStrong" />}
    >
      <StatusTag label={t(preview?.isMemo ? 'search.memoLabel' : 'search.pageLabel', { pageNumber: pageIndex + 1 })} />
    </ThumbnailRow>
  );
}

interface SearchResultRowProps {
  result: SearchResult;
  /** The key that produced `result`. It trails `searchText` while a newer search runs. */
  searchKey: string;
  searchText: string;
}

export function SearchResultRow({ result, searchKey, searchText }: SearchResultRowProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openResult(): void {
    const target = result.kind === 'title' ? {} : { pageId: result.pageId, searchText };
    Keyboard.dismiss();
    navigation.navigate('Reader', { documentId: result.document.id, ...target });
  }

  return (
    <Pressable role="button" onPress={openResult} style={({ pressed }) => pressed && styles.pressed}>
      {result.kind === 'title' && <TitleResult document={result.document} searchKey={searchKey} />}
      {result.kind === 'page' && <PageResult {...result} />}
      {result.kind === 'morePages' && (
        <AppText variant="captionStrong" color="link" style={styles.morePages}>
          {t('search.morePages', { count: result.pageCount })}
        </AppText>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  match: { backgroundColor: colors.primary },
  pressed: { borderRadius: radius.md, backgroundColor: colors.cardMuted },
  morePages: {
    paddingTop: spacing.sm,
    paddingBottom: 18,
    paddingLeft: spacing.lg + ROW_THUMBNAIL_SIZE.width + spacing.md,
  },
}));
