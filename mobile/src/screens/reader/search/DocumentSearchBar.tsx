import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { SearchField } from '../../../components/SearchField';
import { useServices } from '../../../contexts/ServicesContext';
import { useSetting } from '../../../contexts/SettingsContext';
import { countMatches, findMatchAt, findMatchFrom, getOverallIndex } from '../../../domain/search/matchNavigation';
import { createSearchKey } from '../../../domain/search/searchKey';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { searchPages } from '../../../services/search/searchPages';
import { createThemedStyles } from '../../../theme/appTheme';
import { MAX_COLUMN_WIDTH_DP, spacing } from '../../../theme/tokens';
import type { PaneController } from '../pane/paneController';
import type { DocumentSearch } from './documentSearch';
import { SearchCoverage } from './SearchCoverage';
import { useScrollToMatch } from './useScrollToMatch';

interface DocumentSearchBarProps {
  pane: PaneController;
  documentId: string;
  search: DocumentSearch;
  /** Null closes the search. */
  onChange(search: DocumentSearch | null): void;
}

function getReadingPageIndex(pane: PaneController): number {
  const pageId = pane.getReadingPosition()?.pageId;
  return pane.documentStore.getState().pages.findIndex((page) => page.id === pageId);
}

export function DocumentSearchBar({
  pane,
  documentId,
  search: { text, currentMatch },
  onChange,
}: DocumentSearchBarProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const services = useServices();
  const isFocusMode = useSetting((settings) => settings.focusMode);
  const searchKey = createSearchKey(text);
  const {
    data: pages,
    isError,
    refetch,
  } = useLocalQuery({
    queryKey: ['documentSearch', documentId, searchKey],
    queryFn: ({ signal }) => searchPages(services, [documentId], searchKey, signal),
    dependsOn: ['page', 'pageText'],
  });
  const matchCount = countMatches(pages ?? []);
  const overallIndex = getOverallIndex(pages ?? [], currentMatch);
  const hasNoMatches = searchKey !== '' && pages?.length === 0;
  useScrollToMatch(pane, currentMatch, searchKey);

  useEffect(() => {
    if (pages?.length && overallIndex < 0)
      onChange({ text, currentMatch: findMatchFrom(pages, getReadingPageIndex(pane)) });
  }, [pages, overallIndex, onChange, pane, text]);

  function stepMatch(offset: number): void {
    Keyboard.dismiss();
    onChange({ text, currentMatch: findMatchAt(pages ?? [], overallIndex + offset) });
  }

  if (isFocusMode) return null;
  return (
    <View style={styles.bar}>
      <View style={styles.content}>
        <View style={styles.controls}>
          <SearchField
            autoFocus={text === ''}
            value={text}
            placeholder={t('search.inDocument')}
            onChangeText={(nextText) =>
              onChange({ text: nextText, currentMatch: createSearchKey(nextText) === searchKey ? currentMatch : null })
            }
            style={styles.field}
          />
          <View style={styles.navigation}>
            <AppText aria-live="polite" variant="captionStrong" color="secondaryLabel" style={styles.position}>
              {hasNoMatches && t('search.noMatches')}
              {overallIndex >= 0 && t('search.position', { matchNumber: overallIndex + 1, matchCount })}
            </AppText>
            <IconButton
              icon="chevron-up"
              label={t('search.previousMatch')}
              disabled={matchCount === 0}
              onPress={() => stepMatch(-1)}
            />
            <IconButton
              icon="chevron-down"
              label={t('search.nextMatch')}
              disabled={matchCount === 0}
              onPress={() => stepMatch(1)}
            />
            <ActionButton variant="plain" label={t('common.done')} onPress={() => onChange(null)} />
          </View>
        </View>
        {isError && (
          <NoticeBanner
            tone="danger"
            message={t('search.failed')}
            action={{ label: t('common.retry'), onPress: refetch }}
            style={styles.notice}
          />
        )}
        <SearchCoverage documentId={documentId} hasNoMatches={hasNoMatches} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  content: { width: '100%', maxWidth: MAX_COLUMN_WIDTH_DP },
  // In a narrow pane the navigation wraps below the field.
  controls: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: 6 },
  field: { flexBasis: 200, flexGrow: 100 },
  navigation: { flexBasis: 250, flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  position: { flex: 1, marginLeft: spacing.md, fontVariant: ['tabular-nums'] },
  notice: { marginBottom: spacing.sm },
}));
