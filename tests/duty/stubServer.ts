import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import type { ClockInput, ErrorBody, TrackPointInput } from '../../app/api/schema';

/** What happens to a request instead of a normal exchange. */
export type Fault =
  | 'no_signal'
  | 'lost_response'
  | 'stalled_response'
  | { status: number; body?: ErrorBody | string };

interface RecordedRequest {
  url: string;
  token: string;
  body: Partial<ClockInput> & { points?: TrackPointInput[] };
}

/** The three operations that the offline queue calls, with injectable faults. */
export function createStubServer() {
  const state = {
    requests: new Array<RecordedRequest>(),
    /** By id, in order of arrival. */
    records: new Map<string, RecordedRequest>(),
    points: new Map<string, TrackPointInput>(),
    isSessionOpen: true,
    getFault: (_request: RecordedRequest): Fault | undefined => undefined,
  };

  function handleRequest(request: RecordedRequest) {
    const { id, points } = request.body;
    if (id) {
      if (!state.records.has(id)) state.records.set(id, request);
      return {
        id,
        member_id: request.token,
        type: request.body.type,
        at: request.body.at,
        in_fence: true,
        flags: [],
      };
    }
    points?.forEach((point) => state.points.set(point.at, point));
    return { session_open: state.isSessionOpen };
  }

  function createResponse(config: InternalAxiosRequestConfig, status: number, data: unknown) {
    return { config, status, data, statusText: '', headers: {} };
  }

  const adapter: AxiosAdapter = async (config) => {
    const request = {
      url: config.url ?? '',
      token: String(config.headers.Authorization).replace('Bearer ', ''),
      body: JSON.parse(config.data ?? '{}'),
    };
    if (request.url !== '/healthz') state.requests.push(request);
    const fault = state.getFault(request);
    if (typeof fault === 'object') {
      throw new AxiosError(
        'Refused',
        undefined,
        config,
        {},
        createResponse(config, fault.status, fault.body),
      );
    }
    if (fault === 'no_signal') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    const data = handleRequest(request);
    if (fault === 'lost_response') throw new AxiosError('Timeout', AxiosError.ECONNABORTED);
    if (fault === 'stalled_response') await new Promise(() => {});
    return createResponse(config, 200, data);
  };

  return Object.assign(state, { adapter });
}
