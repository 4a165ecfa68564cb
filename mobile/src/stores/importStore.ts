import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand';
import type { Document } from '../domain/entities/document';
import { getTitleFromFileName, ImportError, type ImportErrorCode } from '../domain/importRules';
import { isStorageFullError } from '../domain/storageErrors';
import type { ExternalFile } from '../platform/fileExchange';
import { importExternalFile } from '../services/import/importPdf';
import type { Services } from '../services/services';

export type ImportFailure = Exclude<ImportErrorCode, 'cancelled'> | 'storageFull' | 'unexpected';

export type ImportStatus =
  | { state: 'waiting' | 'cancelled' }
  | { state: 'importing'; fraction: number }
  | { state: 'imported'; document: Document }
  | { state: 'failed'; failure: ImportFailure };

export interface ImportItem {
  id: string;
  title: string;
  status: ImportStatus;
}

export interface PasswordPrompt {
  itemId: string;
  title: string;
  remainingAttemptCount: number;
  isChecking: boolean;
  /** Null skips the file. */
  submitPassword(password: string | null): void;
}

export interface ImportRequest {
  folderId: string | null;
  /** For a file that has no name. */
  defaultTitle: string;
}

export interface ImportState {
  /** The current batch. It empties when every file has finished, unless one failed. */
  items: readonly ImportItem[];
  passwordPrompt: PasswordPrompt | null;
  /** Adds `files` to the batch. If they complete it without a failure, returns the documents of the whole batch. */
  importFiles(files: readonly ExternalFile[], request: ImportRequest): Promise<Document[]>;
  /** Cancels the files that have not finished, and empties the batch. */
  dismissBatch(): void;
}

export function isImportPending({ status }: ImportItem): boolean {
  return status.state === 'waiting' || status.state === 'importing';
}

function getErrorStatus(error: unknown): ImportStatus {
  if (!(error instanceof ImportError)) {
    return { state: 'failed', failure: isStorageFullError(error) ? 'storageFull' : 'unexpected' };
  }
  return error.code === 'cancelled' ? { state: 'cancelled' } : { state: 'failed', failure: error.code };
}

/** Imports one file at a time. */
export function createImportStore(services: Services): StoreApi<ImportState> {
  const enqueueImport = pLimit(1);
  let batchController = new AbortController();

  return createStore<ImportState>((set, get) => {
    function setStatus(id: string, status: ImportStatus): void {
      const items = get().items.map((item) => (item.id === id ? { ...item, status } : item));
      set({ items, passwordPrompt: null });
    }

    function requestPassword({ id, title }: ImportItem, remainingAttemptCount: number): Promise<string | null> {
      return new Promise((resolve) => {
        const passwordPrompt: PasswordPrompt = {
          itemId: id,
          title,
          remainingAttemptCount,
          isChecking: false,
          submitPassword(password) {
            set({ passwordPrompt: { ...passwordPrompt, isChecking: true } });
            resolve(password);
          },
        };
        set({ passwordPrompt });
      });
    }

    async function runImport(
      item: ImportItem,
      file: ExternalFile,
      folderId: string | null,
      signal: AbortSignal,
    ): Promise<void> {
      setStatus(item.id, { state: 'importing', fraction: 0 });
      try {
        const document = await importExternalFile(
          services,
          file,
          { title: item.title, folderId },
          {
            signal,
            onProgress: (fraction) => setStatus(item.id, { state: 'importing', fraction }),
            requestPassword: (remainingAttemptCount) => requestPassword(item, remainingAttemptCount),
          },
        );
        setStatus(item.id, { state: 'imported', document });
      } catch (error) {
        if (!(error instanceof ImportError)) services.reportError(error);
        setStatus(item.id, getErrorStatus(error));
      }
    }

    function finishBatch(): Document[] {
      const { items } = get();
      if (items.some((item) => isImportPending(item) || item.status.state === 'failed')) return [];
      set({ items: [] });
      return items.flatMap(({ status }) => (status.state === 'imported' ? [status.document] : []));
    }

    return {
      items: [],
      passwordPrompt: null,
      async importFiles(files, { folderId, defaultTitle }) {
        const imports = files.map((file) => {
          const title = getTitleFromFileName(file.name ?? '') || defaultTitle;
          const item: ImportItem = { id: services.createId(), title, status: { state: 'waiting' } };
          set({ items: [...get().items, item] });
          return enqueueImport(runImport, item, file, folderId, batchController.signal);
        });
        await Promise.all(imports);
        return finishBatch();
      },
      dismissBatch() {
        batchController.abort();
        batchController = new AbortController();
        get().passwordPrompt?.submitPassword(null);
        set({ items: [], passwordPrompt: null });
      },
    };
  });
}
