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

export class PdfError extends Error {
  constructor(
    readonly code: PdfErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export function isPdfError(error: unknown, code: PdfErrorCode): boolean {
  return error instanceof PdfError && error.code === code;
}
