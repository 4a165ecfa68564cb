import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SignInSheet } from '../../components/account/SignInSheet';
import { SearchField } from '../../components/SearchField';
import { TabScreenFrame } from '../../components/TabScreenFrame';
import { EMPTY_PAPER_FILTER } from '../../domain/papers/paperFilter';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useScreenGutter } from '../../hooks/useScreenGutter';
import { spacing } from '../../theme/tokens';
import { CatalogueNotice } from './CatalogueNotice';
import { EmptyCatalogue } from './EmptyCatalogue';
import { PaperFilterBar } from './PaperFilterBar';
import { PaperList } from './PaperList';
import { useCatalogue } from './useCatalogue';

const MAX_CONTENT_WIDTH_DP = 880;

export function PastPapersScreen(): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const gutter = useScreenGutter(MAX_CONTENT_WIDTH_DP);
  const catalogue = useCatalogue();
  const [filter, setFilter] = useState(EMPTY_PAPER_FILTER);
  const [isSigningIn, setIsSigningIn] = useState(false);
  const startSignIn = (): void => setIsSigningIn(true);
  const hasPapers = catalogue.papers.length > 0;
  const hasFilters = hasPapers || catalogue.status === 'refreshing' || catalogue.status === 'current';

  const searchField = (
    <SearchField
      value={filter.query}
      placeholder={t(isCompact ? 'papers.compactSearch' : 'papers.search')}
      onChangeText={(query) => setFilter({ ...filter, query })}
      style={isCompact ? styles.compactSearch : styles.search}
    />
  );

  return (
    <TabScreenFrame
      title={t('common.tabs.pastPapers')}
      subtitle={isCompact ? undefined : t('papers.subtitle')}
      maxContentWidth={MAX_CONTENT_WIDTH_DP}
      actions={hasFilters && !isCompact && searchField}
    >
      {hasFilters && (
        <PaperFilterBar
          filter={filter}
          years={[...new Set(catalogue.papers.map((paper) => paper.year))]}
          gutter={gutter}
          searchField={isCompact && searchField}
          onChange={setFilter}
        />
      )}
      <CatalogueNotice
        catalogue={catalogue}
        onSignIn={startSignIn}
        style={[styles.notice, { marginHorizontal: gutter }]}
      />
      {hasPapers ? (
        <PaperList
          catalogue={catalogue}
          filter={filter}
          gutter={gutter}
          onClearFilter={() => setFilter(EMPTY_PAPER_FILTER)}
        />
      ) : (
        <EmptyCatalogue catalogue={catalogue} gutter={gutter} onSignIn={startSignIn} />
      )}
      {isSigningIn && <SignInSheet onClose={() => setIsSigningIn(false)} />}
    </TabScreenFrame>
  );
}

const styles = StyleSheet.create({
  search: { width: 320 },
  compactSearch: { flex: 1 },
  notice: { marginTop: spacing.sm },
});
