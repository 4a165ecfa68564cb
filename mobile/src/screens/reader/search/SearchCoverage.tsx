import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { useServices } from '../../../contexts/ServicesContext';
import { getTextCoverage } from '../../../db/repositories/pageTextRepository';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { spacing } from '../../../theme/tokens';
import { IndexingProgress } from '../../search/IndexingProgress';
import { useIndexProgress } from '../../search/useIndexProgress';

interface SearchCoverageProps {
  documentId: string;
  hasNoMatches: boolean;
}

/** Says which pages a search cannot cover: those that are still being indexed, and scans. */
export function SearchCoverage({ documentId, hasNoMatches }: SearchCoverageProps): ReactNode {
  const { t } = useTranslation();
  const { database } = useServices();
  const isIndexing = useIndexProgress(documentId) !== null;
  const { data: coverage } = useLocalQuery({
    queryKey: ['textCoverage', documentId],
    queryFn: () => getTextCoverage(database, documentId),
    dependsOn: ['pageText'],
    staleTime: 0,
  });
  if (!coverage) return null;

  const { pdfPageCount, indexedPageCount, scannedPageCount } = coverage;
  if (isIndexing && indexedPageCount < pdfPageCount) {
    return <IndexingProgress processedPageCount={indexedPageCount} totalPageCount={pdfPageCount} />;
  }
  if (scannedPageCount === 0) return null;
  if (scannedPageCount === pdfPageCount) return <NoticeBanner message={t('search.scan')} style={styles.notice} />;
  return (
    hasNoMatches && (
      <NoticeBanner message={t('search.scannedPages', { count: scannedPageCount })} style={styles.notice} />
    )
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.sm },
});
