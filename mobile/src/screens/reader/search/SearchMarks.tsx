import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Page } from '../../../domain/entities/page';
import { inflateRect } from '../../../domain/geometry';
import { createSearchKey } from '../../../domain/search/searchKey';
import { PageOverlay } from '../pane/PageOverlay';
import type { PaneController } from '../pane/paneController';
import type { DocumentSearch } from './documentSearch';
import { useMatchRects } from './useMatchRects';

const MARK_MARGIN_PT = 1.5;

interface SearchMarksProps {
  pane: PaneController;
  search: DocumentSearch;
}

function PageMarks({ pane, page, search: { text, currentMatch } }: SearchMarksProps & { page: Page }): ReactNode {
  const { t } = useTranslation();
  const matchRects = useMatchRects(page, createSearchKey(text)) ?? [];
  const marks = matchRects.flatMap((rects, matchIndex) => {
    const isCurrent = currentMatch?.pageId === page.id && currentMatch.matchIndex === matchIndex;
    return rects.map((rect) => ({ ...inflateRect(rect, MARK_MARGIN_PT), isCurrent }));
  });
  if (marks.length === 0) return null;
  return (
    <PageOverlay pane={pane} page={page}>
      {(scale) =>
        marks.map(({ x, y, w, h, isCurrent }, index) => (
          <View
            key={index}
            role="img"
            aria-label={t(isCurrent ? 'search.currentMatch' : 'search.match')}
            style={[
              styles.mark,
              isCurrent && styles.currentMark,
              { left: x * scale, top: y * scale, width: w * scale, height: h * scale },
            ]}
          />
        ))
      }
    </PageOverlay>
  );
}

/** Marks the matches on the visible pages. */
export function SearchMarks({ pane, search }: SearchMarksProps): ReactNode {
  const pages = useStore(pane.store, (state) => state.visiblePages);
  return pages.map((page) => <PageMarks key={page.id} pane={pane} page={page} search={search} />);
}

// Pages keep their colours in both themes, and so do the marks on them.
const styles = StyleSheet.create({
  mark: { position: 'absolute', pointerEvents: 'none', borderRadius: 3, backgroundColor: '#9BE00052' },
  currentMark: { borderWidth: 1.5, borderColor: '#17181A', backgroundColor: '#FF950047' },
});
