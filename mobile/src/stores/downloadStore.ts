import { createStore, type StoreApi } from 'zustand/vanilla';
import { listPendingDownloads } from '../db/repositories/pendingDownloadRepository';
import { type DownloadRequest, getPaperFileId } from '../domain/papers/paperFile';
import { discardDownload, downloadPaperFile, isResumableError } from '../services/papers/downloadPaperFile';
import { getPartialSize } from '../services/papers/partialFile';
import type { Services } from '../services/services';

export interface DownloadProgress {
  receivedBytes: number;
  /** True for a download that was interrupted and can be resumed. */
  isPaused: boolean;
}

interface DownloadState {
  /** The unfinished downloads, by `getPaperFileId`. */
  progressByFileId: ReadonlyMap<string, DownloadProgress>;
  /**
   * Starts, resumes or joins a download, and resolves to the id of its document. It resolves to null when the download
   * is cancelled, or fails and emits `downloadFailed`.
   */
  startDownload(request: DownloadRequest): Promise<string | null>;
  cancelDownload(fileId: string): Promise<void>;
  /** Lists the stored pending downloads as paused, and resumes them when signed in and online. */
  resumeDownloads(): Promise<void>;
}

export type DownloadStore = StoreApi<DownloadState>;

export function createDownloadStore(services: Services): DownloadStore {
  const runningDownloads = new Map<string, { controller: AbortController; result: Promise<string | null> }>();
  const store = createStore<DownloadState>(() => ({
    progressByFileId: new Map(),
    startDownload,
    cancelDownload,
    resumeDownloads,
  }));

  function setProgress(fileId: string, progress: DownloadProgress | null): void {
    const progressByFileId = new Map(store.getState().progressByFileId);
    if (progress) progressByFileId.set(fileId, progress);
    else progressByFileId.delete(fileId);
    store.setState({ progressByFileId });
  }

  async function runDownload(request: DownloadRequest, signal: AbortSignal): Promise<string | null> {
    const fileId = getPaperFileId(request);
    const onProgress = (receivedBytes: number): void => setProgress(fileId, { receivedBytes, isPaused: false });
    onProgress(store.getState().progressByFileId.get(fileId)?.receivedBytes ?? 0);
    let finalProgress: DownloadProgress | null = null;
    try {
      return await downloadPaperFile(services, request, { signal, onProgress });
    } catch (error) {
      if (signal.aborted) return null;
      if (isResumableError(error)) {
        finalProgress = { receivedBytes: await getPartialSize(services, fileId), isPaused: true };
      } else {
        services.reportError(error);
      }
      services.events.emit('downloadFailed', { title: request.title, error });
      return null;
    } finally {
      runningDownloads.delete(fileId);
      setProgress(fileId, finalProgress);
    }
  }

  function startDownload(request: DownloadRequest): Promise<string | null> {
    const fileId = getPaperFileId(request);
    const runningDownload = runningDownloads.get(fileId);
    if (runningDownload) return runningDownload.result;
    const controller = new AbortController();
    const result = runDownload(request, controller.signal);
    runningDownloads.set(fileId, { controller, result });
    return result;
  }

  async function cancelDownload(fileId: string): Promise<void> {
    const runningDownload = runningDownloads.get(fileId);
    if (runningDownload) {
      runningDownload.controller.abort();
      await runningDownload.result;
    } else {
      await discardDownload(services, fileId);
      setProgress(fileId, null);
    }
  }

  async function resumeDownloads(): Promise<void> {
    for (const request of await listPendingDownloads(services.database)) {
      const fileId = getPaperFileId(request);
      const receivedBytes = await getPartialSize(services, fileId);
      if (runningDownloads.has(fileId)) continue;
      setProgress(fileId, { receivedBytes, isPaused: true });
      const isSignedIn = services.sessionStore.getState().session !== null;
      if (isSignedIn && services.connectivityStore.getState().isOnline) void startDownload(request);
    }
  }

  return store;
}
