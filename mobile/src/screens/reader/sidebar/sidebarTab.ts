import type { PaneController } from '../pane/paneController';

export const SIDEBAR_TABS = ['pages', 'outline', 'bookmarks'] as const;
export type SidebarTab = (typeof SIDEBAR_TABS)[number];

export interface SidebarTabProps {
  pane: PaneController;
  onSelectPage(pageId: string): void;
}
