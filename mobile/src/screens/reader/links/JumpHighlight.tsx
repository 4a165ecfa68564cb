import { type ReactNode, useEffect } from 'react';
import type { PaneController } from '../pane/paneController';
import { useReaderStore } from '../ReaderContext';
import type { PageRegion } from '../readerStore';
import { RegionOutline } from './RegionOutline';

const HIGHLIGHT_DURATION_MS = 2500;

interface JumpHighlightProps {
  paneId: number;
  pane: PaneController;
  region: PageRegion;
}

/** Briefly outlines the region that a jump led to, since a two-column page has two questions at that height. */
export function JumpHighlight({ paneId, pane, region }: JumpHighlightProps): ReactNode {
  const { updatePane } = useReaderStore();

  useEffect(() => {
    const timer = setTimeout(() => updatePane(paneId, { highlightedRegion: null }), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [updatePane, paneId, region]);

  return <RegionOutline pane={pane} {...region} />;
}
