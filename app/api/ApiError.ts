import { isAxiosError } from 'axios';

import type { ErrorBody } from './schema';

export type ApiErrorKind =
  | 'offline'
  | 'timeout'
  | 'server'
  | 'rate_limited'
  | 'unauthorised'
  | 'forbidden'
  | 'read_only'
  | 'not_found'
  | 'refused';

const KIND_BY_STATUS: Record<number, ApiErrorKind> = {
  401: 'unauthorised',
  403: 'forbidden',
  404: 'not_found',
  408: 'timeout',
  429: 'rate_limited',
  502: 'offline',
  503: 'offline',
  504: 'timeout',
};

const DEFAULT_MESSAGES: Record<ApiErrorKind, string> = {
  offline: 'Daymark can’t be reached. Check your connection and try again.',
  timeout: 'This is taking too long. Nothing you entered was lost, so try again.',
  server: 'Something went wrong. Try again in a moment.',
  rate_limited: 'Too many attempts. Wait a minute and try again.',
  unauthorised: 'Sign in again to continue.',
  forbidden: 'Not available',
  read_only: 'Your organisation’s subscription has ended, so Daymark is read-only.',
  not_found: 'This no longer exists.',
  refused: 'That could not be saved.',
};

/** The only error that an API call rejects with. `message` and `fields` are written for users. */
export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  /** Undefined when no response arrived. */
  readonly status?: number;
  /** The server's error code. Undefined when the response did not come from the API. */
  readonly code?: string;
  readonly fields: Record<string, string>;

  constructor(kind: ApiErrorKind, status?: number, body?: ErrorBody) {
    super(body?.message ?? DEFAULT_MESSAGES[kind]);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = status;
    this.code = body?.code;
    this.fields = body?.fields ?? {};
  }
}

function isErrorBody(data: unknown): data is ErrorBody {
  return typeof data === 'object' && data !== null && 'code' in data && 'message' in data;
}

/** Normalises any thrown value. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError(error)) return new ApiError('server');
  if (!error.response) {
    const isTimeout = error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT';
    return new ApiError(isTimeout ? 'timeout' : 'offline');
  }
  const { status, data } = error.response;
  return createStatusError(status, isErrorBody(data) ? data : undefined);
}

/** The error for a response with `status`. */
export function createStatusError(status: number, body?: ErrorBody): ApiError {
  // This 403 denies no access, so cached data stays visible.
  if (body?.code === 'subscription_expired') return new ApiError('read_only', status, body);
  const kind = KIND_BY_STATUS[status] ?? (status >= 400 && status < 500 ? 'refused' : 'server');
  return new ApiError(kind, status, body);
}

/** Whether the server has denied access, in which case cached data must not be shown. */
export function isAccessDenied(error: ApiError | null): boolean {
  return error?.kind === 'forbidden' || error?.kind === 'not_found';
}
