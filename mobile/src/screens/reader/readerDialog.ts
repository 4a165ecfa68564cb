import type { LectureLink } from '../../domain/entities/document';
import type { Link } from '../../domain/entities/link';
import type { Page } from '../../domain/entities/page';
import type { LinkArea } from '../../domain/tools/linkTool';

export interface PageDialog {
  kind: 'pageMenu' | 'addPage' | 'movePage' | 'merge';
  page: Page;
}

/** A sheet of the reader. One is open at a time, and it acts on the active pane unless it names another. */
export type ReaderDialog =
  | PageDialog
  | { kind: 'more' }
  | { kind: 'layout' }
  | { kind: 'goToPage' }
  | { kind: 'rename' }
  | { kind: 'export' }
  /** A null `paneId` splits the view. */
  | { kind: 'paneContent'; paneId: number | null }
  | { kind: 'linkTarget'; area: LinkArea; replacedLink?: Link }
  | { kind: 'linkMenu'; link: Link; onEditArea(): void }
  | { kind: 'lectures' }
  | { kind: 'lectureForm'; lecture?: LectureLink };
