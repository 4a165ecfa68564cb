export type PdfErrorCode =
  | 'cancelled'
  /** The password is missing or incorrect. */
  | 'passwordRequired'
  /** The file or the page cannot be parsed. */
  | 'damaged'
  /** The output would exceed the worker's size limit. */
  | 'outputTooLarge'
  /** The worker crashed or timed out on both attempts. */
  | 'workerFailed';

export interface SerializedPdfError {
  code: PdfErrorCode;
  message: string;
}

export class PdfError extends Error {
  constructor(
    readonly code: PdfErrorCode,
    message: string,
  ) {
    super(message);
  }

  /** Keeps the code and message when the worker sends the error to the app. */
  toJSON(): SerializedPdfError {
    return { code: this.code, message: this.message };
  }
}

export function isPdfError(error: unknown, code: PdfErrorCode): boolean {
  return error instanceof PdfError && error.code === code;
}

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new PdfError('cancelled', 'signal was aborted');
}
