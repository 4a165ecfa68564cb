export interface FileRequest {
  url: string;
  headers: Record<string, string>;
  /** The `FileStorage` path that receives the response body, whatever its status. */
  destinationPath: string;
  signal: AbortSignal;
  onProgress(receivedBytes: number): void;
}

export type FileResponse = Pick<Response, 'status' | 'headers'>;

export interface FileTransfer {
  /** Streams a GET response to disk. Rejects when the connection fails or `signal` aborts. */
  downloadFile(request: FileRequest): Promise<FileResponse>;
}
