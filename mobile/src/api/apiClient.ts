import createClient, { type Client } from 'openapi-fetch';
import pLimit from 'p-limit';
import type { FileRequest, FileResponse, FileTransfer } from '../platform/fileTransfer';
import { ApiError, createResponseError } from './apiError';
import { runUntilAborted, runWithTimeout } from './requestControl';
import type { paths } from './schema';
import type { SessionStore } from './sessionStore';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Below iOS's limit of connections per host, so that no request times out in the system's queue. */
const MAX_CONCURRENT_TRANSFERS = 3;

export interface RequestOptions {
  signal?: AbortSignal;
  /** Covers the whole exchange, including the response body. */
  timeoutMs?: number;
  /** Is sent instead of the session's token. */
  token?: string;
}

type RouteResult<Data> = { data?: Data; error?: unknown; response: Response };

/** Every method adds the session's token, and rejects with an `ApiError`. A 401 ends the session. */
export interface ApiClient {
  /** Sends the request that `callRoute` makes: `sendRequest((api) => api.GET('/papers'))`. A 304 has no `data`. */
  sendRequest<Data>(
    callRoute: (api: Client<paths>) => Promise<RouteResult<Data>>,
    options?: RequestOptions,
  ): Promise<{ data: Data; response: Response }>;
  /** Streams a file of the API's origin to disk. It times out only when no bytes arrive for `REQUEST_TIMEOUT_MS`. */
  downloadFile(request: FileRequest): Promise<FileResponse>;
}

export interface ApiClientDependencies {
  /** Null in a build without a server, where every request fails as unreachable. */
  apiUrl: string | null;
  fetch(request: Request, init: RequestInit): Promise<Response>;
  fileTransfer: FileTransfer;
  sessionStore: SessionStore;
  onSessionExpired(): void;
}

function createAuthorizationHeader(token: string | undefined): Record<string, string> {
  return token === undefined ? {} : { Authorization: `Token ${token}` };
}

export function createApiClient({
  apiUrl,
  fetch,
  fileTransfer,
  sessionStore,
  onSessionExpired,
}: ApiClientDependencies): ApiClient {
  const enqueueTransfer = pLimit(MAX_CONCURRENT_TRANSFERS);
  const getToken = (): string | undefined => sessionStore.getState().session?.token;

  // React Native's Request drops the `redirect` option, so it has to be passed to `fetch` itself.
  function fetchWithoutRedirects(request: Request): Promise<Response> {
    return fetch(request, { redirect: 'error' });
  }

  function getBaseUrl(): string {
    if (!apiUrl) throw new ApiError('unreachable', 'EXPO_PUBLIC_API_URL was not set when the app was built');
    return apiUrl;
  }

  function resolveFileUrl(fileUrl: string): string {
    const baseUrl = new URL(getBaseUrl());
    const url = new URL(fileUrl, baseUrl);
    if (url.origin !== baseUrl.origin) {
      throw new ApiError('unexpected_response', `fileUrl ${fileUrl} is outside the API origin ${baseUrl.origin}`);
    }
    return url.href;
  }

  async function checkStatus(status: number, sentToken: string | undefined, errorBody?: unknown): Promise<void> {
    // A late 401 for an earlier token must not end the session that replaced it.
    if (status === 401 && sentToken !== undefined && sentToken === getToken()) {
      await sessionStore.getState().endSession();
      onSessionExpired();
    }
    if (status >= 300 && status !== 304) throw createResponseError(status, errorBody);
  }

  async function transferFile(request: FileRequest): Promise<FileResponse> {
    const url = resolveFileUrl(request.url);
    const token = getToken();
    const headers = { ...request.headers, ...createAuthorizationHeader(token) };
    const response = await runWithTimeout(
      ({ signal, restartTimeout }) =>
        fileTransfer.downloadFile({
          url,
          headers,
          signal,
          destinationPath: request.destinationPath,
          onProgress(receivedBytes) {
            if (signal.aborted) return;
            restartTimeout();
            request.onProgress(receivedBytes);
          },
        }),
      REQUEST_TIMEOUT_MS,
      request.signal,
    );
    await checkStatus(response.status, token);
    return response;
  }

  return {
    async sendRequest<Data>(
      callRoute: (api: Client<paths>) => Promise<RouteResult<Data>>,
      options: RequestOptions = {},
    ) {
      const baseUrl = getBaseUrl();
      const token = options.token ?? getToken();
      const headers = createAuthorizationHeader(token);
      const { data, error, response } = await runWithTimeout(
        ({ signal }) => callRoute(createClient<paths>({ baseUrl, headers, signal, fetch: fetchWithoutRedirects })),
        options.timeoutMs ?? REQUEST_TIMEOUT_MS,
        options.signal,
      );
      await checkStatus(response.status, token, error);
      return { data: data as Data, response };
    },
    downloadFile: (request) => runUntilAborted(() => enqueueTransfer(transferFile, request), request.signal),
  };
}
