/** A file outside file storage that the user picked, or opened from another app. */
export interface ExternalFile {
  /** Null when the other app does not supply it. */
  name: string | null;
  /** Null when it is unknown until the file has been copied. */
  byteCount: number | null;
  /** Writes the content to `path` in file storage. Call it at most once. */
  saveTo(path: string): Promise<void>;
  /** Deletes any copy that the system made for the app. The user's own file is never changed. */
  releaseCopy(): void;
}

/** Moves files between the app and the rest of the device. */
export interface FileExchange {
  /** Shows the system's file picker. Returns no files when the user dismisses it. */
  pickFiles(): Promise<ExternalFile[]>;
  /** Reports each "Open in Galpi" file, including the one that launched the app. Returns the unsubscribe function. */
  subscribeToIncomingFiles(listener: (file: ExternalFile) => void): () => void;
  /** Shows the share sheet for the PDF at `path` in file storage. The recipient sees `fileName`. */
  sharePdf(path: string, fileName: string): Promise<void>;
}
