import { create as createAxios, type AxiosAdapter, type AxiosRequestConfig } from 'axios';

import type { SessionStore } from '../store/sessionStore';
import { ApiError, toApiError } from './ApiError';
import { decodeErrorBody, toDownloadedFile, type DownloadedFile } from './download';
import type { StoredFile } from './schema';
import type { DownloadPath, FormPath, Method, PathWith, RequestInput, ResponseBody } from './types';

const DEFAULT_TIMEOUT_MS = 15_000;
const TRANSFER_TIMEOUT_MS = 120_000;

interface RequestOptions {
  path?: Record<string, string>;
  query?: object;
  body?: unknown;
  timeoutMs?: number;
  /** Authenticates with this token instead of the session's. */
  token?: string;
}

type RequestArguments<Input> = object extends Input
  ? [options?: RequestOptions & Input]
  : [options: RequestOptions & Input];

type ApiMethod<M extends Method> = <P extends PathWith<M>>(
  url: P,
  ...options: RequestArguments<RequestInput<M, P>>
) => Promise<ResponseBody<M, P>>;

/** The typed client: `api.patch('/members/{id}', { path, body })`. Rejects with `ApiError`. */
export type Api = { [M in Method]: ApiMethod<M> } & {
  /** Gets a route that answers with a file. */
  download<P extends DownloadPath>(
    url: P,
    options: RequestOptions & RequestInput<'get', P>,
  ): Promise<DownloadedFile>;
  /** Posts a multipart `form`. */
  postForm<P extends FormPath>(
    url: P,
    form: FormData,
    options: RequestInput<'post', P>,
  ): Promise<ResponseBody<'post', P>>;
  /** Posts `form` to /files. `onProgress` receives a fraction from 0 to 1. */
  upload(form: FormData, onProgress?: (progress: number) => void): Promise<StoredFile>;
};

interface ApiDependencies {
  baseUrl: string;
  adapter: AxiosAdapter;
  sessionStore: SessionStore;
  onUnreachable: () => void;
}

function expandPath(template: string, parameters: Record<string, string> = {}): string {
  return template.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(parameters[name] ?? ''));
}

/** Creates the app's one HTTP client. */
export function createApi({ baseUrl, adapter, sessionStore, onUnreachable }: ApiDependencies): Api {
  // `indexes: null` writes an array as `kinds=a&kinds=b`.
  const http = createAxios({ baseURL: baseUrl, adapter, paramsSerializer: { indexes: null } });

  async function readToken(): Promise<string | null> {
    // Once hydrated, the token is read synchronously, so it is that of the member who made the call.
    if (!sessionStore.getState().isHydrated) await sessionStore.getState().hydrate();
    const { isHydrated, token } = sessionStore.getState();
    // Without the stored token the server would answer 401, which discards the session.
    if (!isHydrated) throw new ApiError('offline');
    return token;
  }

  async function sendRequest<Body>(
    method: Method,
    url: string,
    options: RequestOptions = {},
    config?: AxiosRequestConfig,
  ) {
    const token = options.token ?? (await readToken());
    try {
      return await http.request<Body>({
        method,
        url: expandPath(url, options.path),
        params: options.query,
        data: options.body,
        timeout: options.timeoutMs ?? DEFAULT_TIMEOUT_MS,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
        ...config,
      });
    } catch (cause) {
      const error = toApiError(cause);
      const session = sessionStore.getState();
      if (error.kind === 'offline') onUnreachable();
      if (error.kind === 'unauthorised' && token && token === session.token)
        await session.signOut();
      throw error;
    }
  }

  async function fetchJson<Body>(...request: Parameters<typeof sendRequest>) {
    return (await sendRequest<Body>(...request)).data;
  }

  return {
    get: (url, ...[options]) => fetchJson('get', url, options),
    post: (url, ...[options]) => fetchJson('post', url, options),
    put: (url, ...[options]) => fetchJson('put', url, options),
    patch: (url, ...[options]) => fetchJson('patch', url, options),
    delete: (url, ...[options]) => fetchJson('delete', url, options),
    download: (url, options) =>
      sendRequest<ArrayBuffer>('get', url, options, {
        timeout: options.timeoutMs ?? TRANSFER_TIMEOUT_MS,
        responseType: 'arraybuffer',
        transformResponse: decodeErrorBody,
      }).then(toDownloadedFile),
    postForm: (url, form, options) =>
      fetchJson('post', url, { ...options, body: form, timeoutMs: TRANSFER_TIMEOUT_MS }),
    upload: (form, onProgress) =>
      fetchJson(
        'post',
        '/files',
        { body: form, timeoutMs: TRANSFER_TIMEOUT_MS },
        { onUploadProgress: onProgress && (({ progress = 0 }) => onProgress(progress)) },
      ),
  };
}
