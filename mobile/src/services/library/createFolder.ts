import { type Folder, MAX_FOLDER_NAME_LENGTH } from '../../domain/entities/folder';
import { parseName } from '../../domain/library/itemNames';
import type { Services } from '../services';
import { type LibraryServices, runLibraryChange } from './libraryChange';

export function createFolder(
  services: LibraryServices & Pick<Services, 'createId'>,
  { name, parentId }: Pick<Folder, 'name' | 'parentId'>,
): Promise<Folder> {
  return runLibraryChange(services, async ({ timestamp, writeFolders }) => {
    const folder: Folder = {
      id: services.createId(),
      name: parseName(name, MAX_FOLDER_NAME_LENGTH),
      parentId,
      createdAt: timestamp,
      updatedAt: timestamp,
      deletedAt: null,
    };
    await writeFolders([folder]);
    return folder;
  });
}
