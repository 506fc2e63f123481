import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import type { ErrorBody } from '../../app/api/schema';
import type {
  DownloadPath,
  Method,
  PathWith,
  RequestInput,
  ResponseBody,
} from '../../app/api/types';

type Handler<M extends Method, P extends PathWith<M>> = (
  request: RequestInput<M, P>,
) => ResponseBody<M, P> | Promise<ResponseBody<M, P>>;

interface Route {
  method: Method;
  template: string;
  /** Takes the request as JSON, so that only what HTTP can carry reaches a handler. */
  handle: (requestJson: string, config: InternalAxiosRequestConfig) => unknown;
}

class CsvResponse {
  constructor(
    readonly name: string,
    readonly text: string,
  ) {}
}

/** A handler throws this to answer with an error status. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly body?: ErrorBody,
  ) {
    super(`HTTP ${status}`);
  }
}

function matchPath(template: string, url: string) {
  const match = new RegExp(`^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(url);
  return match && { ...match.groups };
}

const createTimeoutError = (config: InternalAxiosRequestConfig) =>
  new AxiosError(`timeout of ${config.timeout}ms exceeded`, AxiosError.ECONNABORTED, config);

/** An axios transport that answers from typed handlers. The latest handler of a route wins. */
export function createRouter() {
  let routes: Route[] = [];
  const requests: { method: Method; template: string; json: string }[] = [];

  /** Returns a function that removes the route, which restores the previous handler. */
  function addRoute(route: Route) {
    routes = [route, ...routes];
    return () => void (routes = routes.filter((other) => other !== route));
  }

  function dispatchRequest(config: InternalAxiosRequestConfig) {
    for (const { method, template, handle } of routes) {
      const path = method === config.method && matchPath(template, config.url ?? '');
      if (!path) continue;
      const body: unknown = typeof config.data === 'string' ? JSON.parse(config.data) : undefined;
      const json = JSON.stringify({ path, query: config.params ?? {}, body });
      requests.push({ method, template, json });
      return handle(json, config);
    }
    throw new HttpError(501);
  }

  const adapter: AxiosAdapter = async (config) => {
    const response = { statusText: '', headers: {}, config };
    try {
      const result = await dispatchRequest(config);
      if (!(result instanceof CsvResponse))
        return { ...response, status: 200, data: JSON.stringify(result) };
      const headers = {
        'content-type': 'text/csv',
        'content-disposition': `attachment; filename=${result.name}`,
      };
      return { ...response, status: 200, headers, data: new TextEncoder().encode(result.text) };
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      const { status, body } = error;
      throw new AxiosError(error.message, undefined, config, undefined, {
        ...response,
        status,
        data: body,
      });
    }
  };

  return {
    adapter,

    /** Answers a route with `handler`. This and the next three return an undo function. */
    handle: <M extends Method, P extends PathWith<M>>(
      method: M,
      template: P,
      handler: Handler<M, P>,
    ) => addRoute({ method, template, handle: (json) => handler(JSON.parse(json)) }),

    /** Answers a route with an error. */
    fail: <M extends Method>(method: M, template: PathWith<M>, status: number, body?: ErrorBody) =>
      addRoute({ method, template, handle: () => Promise.reject(new HttpError(status, body)) }),

    /** Never answers a route. */
    hang: <M extends Method>(method: M, template: PathWith<M>) =>
      addRoute({ method, template, handle: () => new Promise(() => {}) }),

    /** Fails a route at once, as the transport does when the request's timeout expires. */
    timeOut: <M extends Method>(method: M, template: PathWith<M>) =>
      addRoute({
        method,
        template,
        handle: (_, config) => Promise.reject(createTimeoutError(config)),
      }),

    /** Answers a download with a CSV file. */
    serveFile: (template: DownloadPath, name: string, text: string) =>
      addRoute({ method: 'get', template, handle: () => new CsvResponse(name, text) }),

    /** The requests that a route has received, oldest first. */
    getRequests: <M extends Method, P extends PathWith<M>>(
      method: M,
      template: P,
    ): RequestInput<M, P>[] =>
      requests
        .filter((request) => request.method === method && request.template === template)
        .map(({ json }) => JSON.parse(json)),
  };
}

export type Router = ReturnType<typeof createRouter>;
