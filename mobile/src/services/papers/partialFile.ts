import { ApiError } from '../../api/apiError';
import { findDownloadEntityTag, updateDownloadEntityTag } from '../../db/repositories/pendingDownloadRepository';
import type { RemoteFile } from '../../domain/papers/paperFile';
import type { Services } from '../services';
import { createTemporaryPath } from '../storedFiles';
import { FileMismatchError } from './downloadErrors';

/** iOS discards the body of an interrupted request, so a dropped connection costs at most this many bytes. */
export const SEGMENT_SIZE_BYTES = 4 * 1024 * 1024;

/** Unlike the temporary directory, this one survives a launch. */
export const DOWNLOADS_DIRECTORY = 'downloads';

type TransferServices = Pick<Services, 'apiClient' | 'database' | 'fileStorage' | 'createId'>;

export interface DownloadOptions {
  signal: AbortSignal;
  onProgress(receivedBytes: number): void;
}

export function getPartialPath(fileId: string): string {
  return `${DOWNLOADS_DIRECTORY}/${fileId}.part`;
}

export async function getPartialSize({ fileStorage }: Pick<Services, 'fileStorage'>, fileId: string): Promise<number> {
  return (await fileStorage.getSize(getPartialPath(fileId))) ?? 0;
}

/** Extends the partial file from `offset` by one segment, or replaces it when the server sends the whole file. */
async function downloadSegment(
  services: TransferServices,
  fileId: string,
  file: RemoteFile,
  offset: number,
  { signal, onProgress }: DownloadOptions,
): Promise<void> {
  const { apiClient, database, fileStorage } = services;
  const length = Math.min(SEGMENT_SIZE_BYTES, file.sizeBytes - offset);
  const range = `${offset}-${offset + length - 1}`;
  const entityTag = offset > 0 ? await findDownloadEntityTag(database, fileId) : null;
  const segmentPath = createTemporaryPath(services);
  try {
    const { status, headers } = await apiClient.downloadFile({
      url: file.url,
      headers: { Range: `bytes=${range}`, ...(entityTag !== null && { 'If-Range': entityTag }) },
      destinationPath: segmentPath,
      signal,
      onProgress: (receivedBytes) => onProgress(Math.min(offset + receivedBytes, file.sizeBytes)),
    });
    const bodySize = await fileStorage.getSize(segmentPath);
    const contentRange = headers.get('Content-Range');
    const isWholeFile = status === 200;
    if (isWholeFile) {
      if (bodySize !== file.sizeBytes)
        throw new FileMismatchError(`${file.url} has ${bodySize} bytes, expected ${file.sizeBytes}`);
    } else if (contentRange !== `bytes ${range}/${file.sizeBytes}`) {
      throw new FileMismatchError(`Content-Range is ${contentRange}, expected bytes ${range}/${file.sizeBytes}`);
    } else if (bodySize !== length) {
      throw new ApiError('unreachable', `the body of range ${range} ended after ${bodySize} of ${length} bytes`);
    }

    await updateDownloadEntityTag(database, fileId, headers.get('ETag'));
    if (isWholeFile || offset === 0) await fileStorage.moveFile(segmentPath, getPartialPath(fileId));
    else await fileStorage.appendBytes(getPartialPath(fileId), await fileStorage.readBytes(segmentPath));
  } finally {
    await fileStorage.deleteFile(segmentPath);
  }
}

/** Downloads whatever the partial file lacks, then verifies its size and SHA-256. */
export async function completePartialFile(
  services: TransferServices,
  fileId: string,
  file: RemoteFile,
  options: DownloadOptions,
): Promise<void> {
  let size = await getPartialSize(services, fileId);
  options.onProgress(size);
  while (size < file.sizeBytes) {
    await downloadSegment(services, fileId, file, size, options);
    size = await getPartialSize(services, fileId);
  }
  if (size !== file.sizeBytes) throw new FileMismatchError(`${fileId} has ${size} bytes, expected ${file.sizeBytes}`);
  if (file.sha256 === undefined) return;
  const sha256 = await services.fileStorage.hashFile(getPartialPath(fileId));
  if (sha256 !== file.sha256) throw new FileMismatchError(`${fileId} has SHA-256 ${sha256}, expected ${file.sha256}`);
}
