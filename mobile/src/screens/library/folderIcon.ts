import type { AppIconName } from '../../components/AppIcon';
import { type Folder, PAST_PAPERS_FOLDER_ID } from '../../domain/entities/folder';

export function getFolderIcon({ id }: Folder): AppIconName {
  return id === PAST_PAPERS_FOLDER_ID ? 'folder-download-outline' : 'folder-outline';
}
