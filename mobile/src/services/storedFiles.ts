import type { Services } from './services';

/** Holds immutable files named by their SHA-256. Files that no row references are deleted at launch. */
export const STORED_FILES_DIRECTORY = 'files';

/** Holds files that are being written. It is emptied at launch. */
export const TEMPORARY_DIRECTORY = 'temporary';

export type StoredFileExtension = 'pdf' | 'png' | 'jpg';

export function createTemporaryPath({ createId }: Pick<Services, 'createId'>): string {
  return `${TEMPORARY_DIRECTORY}/${createId()}`;
}

/** Moves a completely written file to its content-addressed path, and returns that path. */
export async function storeFile(
  { fileStorage }: Pick<Services, 'fileStorage'>,
  temporaryPath: string,
  extension: StoredFileExtension,
): Promise<string> {
  const storedPath = `${STORED_FILES_DIRECTORY}/${await fileStorage.hashFile(temporaryPath)}.${extension}`;
  const isAlreadyStored = (await fileStorage.getSize(storedPath)) !== null;
  if (isAlreadyStored) await fileStorage.deleteFile(temporaryPath);
  else await fileStorage.moveFile(temporaryPath, storedPath);
  return storedPath;
}

/** Stores `bytes` under their content-addressed path, and returns that path. */
export async function storeBytes(
  services: Pick<Services, 'fileStorage' | 'createId'>,
  bytes: Uint8Array,
  extension: StoredFileExtension,
): Promise<string> {
  const temporaryPath = createTemporaryPath(services);
  await services.fileStorage.writeBytes(temporaryPath, bytes);
  return storeFile(services, temporaryPath, extension);
}
