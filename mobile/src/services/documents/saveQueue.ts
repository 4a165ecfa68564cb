import type { DocumentEdit } from '../../domain/documentEdit';

export const SAVE_RETRY_DELAY_MS = 3000;

interface SaveQueueOptions {
  saveEdit(edit: DocumentEdit): Promise<void>;
  /** Receives the error of each failed attempt, and null once every edit is saved. */
  onResult(error: Error | null): void;
}

/** Saves edits one at a time, in order. An edit that fails stays at the head of the queue and is retried. */
export interface SaveQueue {
  readonly unsavedEdits: readonly DocumentEdit[];
  enqueueEdit(edit: DocumentEdit): void;
  /** Saves without waiting for the retry delay, and resolves with whether every edit is saved. */
  flushEdits(): Promise<boolean>;
}

export function createSaveQueue({ saveEdit, onResult }: SaveQueueOptions): SaveQueue {
  const unsavedEdits: DocumentEdit[] = [];
  let activeFlush: Promise<boolean> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function drainQueue(): Promise<boolean> {
    let saveError: Error | null = null;
    try {
      for (let edit = unsavedEdits[0]; edit; edit = unsavedEdits[0]) {
        await saveEdit(edit);
        unsavedEdits.shift();
      }
    } catch (cause) {
      saveError = new Error(`failed to save an edit; unsavedEdits.length is ${unsavedEdits.length}`, { cause });
      retryTimer = setTimeout(flushEdits, SAVE_RETRY_DELAY_MS);
    }
    activeFlush = null;
    onResult(saveError);
    return saveError === null;
  }

  async function flushEdits(): Promise<boolean> {
    if (unsavedEdits.length === 0) return true;
    clearTimeout(retryTimer);
    activeFlush ??= drainQueue();
    return activeFlush;
  }

  return {
    unsavedEdits,
    flushEdits,
    enqueueEdit(edit) {
      unsavedEdits.push(edit);
      void flushEdits();
    },
  };
}
