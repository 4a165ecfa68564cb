import type { ComponentType } from 'react';

export interface PdfWorkerListeners {
  onMessage(message: string): void;
  /** The page failed to load, or its process ended. */
  onCrash(reason: string): void;
}

export interface PdfWorkerHandle {
  postMessage(message: string): void;
  terminate(): void;
}

/** Runs the HTML page that is built from mobile/pdf-worker. */
export interface PdfWorkerHost {
  startWorker(listeners: PdfWorkerListeners): PdfWorkerHandle;
  /** The invisible view that contains the worker. The app mounts it once. */
  HostView: ComponentType;
}
