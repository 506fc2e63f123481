import { create as createAxios, type AxiosAdapter } from 'axios';

import type { SessionStore } from '../store/sessionStore';
import { ApiError, toApiError } from './ApiError';
import type { Method, PathWith, RequestInput, ResponseBody } from './types';

const DEFAULT_TIMEOUT_MS = 15_000;

interface RequestOptions {
  path?: Record<string, string>;
  query?: object;
  body?: unknown;
  timeoutMs?: number;
}

type RequestArguments<Input> = object extends Input
  ? [options?: RequestOptions & Input]
  : [options: RequestOptions & Input];

type ApiMethod<M extends Method> = <P extends PathWith<M>>(
  url: P,
  ...options: RequestArguments<RequestInput<M, P>>
) => Promise<ResponseBody<M, P>>;

/** The typed client: `api.patch('/members/{id}', { path, body })`. Rejects with `ApiError`. */
export type Api = { [M in Method]: ApiMethod<M> };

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
  const http = createAxios({ baseURL: baseUrl, adapter });

  async function readToken(): Promise<string | null> {
    // Once hydrated, the token is read synchronously, so it is that of the member who made the call.
    if (!sessionStore.getState().isHydrated) await sessionStore.getState().hydrate();
    const { isHydrated, token } = sessionStore.getState();
    // Without the stored token the server would answer 401, which discards the session.
    if (!isHydrated) throw new ApiError('offline');
    return token;
  }

  async function sendRequest<Body>(method: Method, url: string, options: RequestOptions = {}) {
    const token = await readToken();
    try {
      const response = await http.request<Body>({
        method,
        url: expandPath(url, options.path),
        params: options.query,
        data: options.body,
        timeout: options.timeoutMs ?? DEFAULT_TIMEOUT_MS,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
      });
      return response.data;
    } catch (cause) {
      const error = toApiError(cause);
      const session = sessionStore.getState();
      if (error.kind === 'offline') onUnreachable();
      if (error.kind === 'unauthorised' && token && token === session.token)
        await session.signOut();
      throw error;
    }
  }

  return {
    get: (url, ...[options]) => sendRequest('get', url, options),
    post: (url, ...[options]) => sendRequest('post', url, options),
    put: (url, ...[options]) => sendRequest('put', url, options),
    patch: (url, ...[options]) => sendRequest('patch', url, options),
    delete: (url, ...[options]) => sendRequest('delete', url, options),
  };
}
