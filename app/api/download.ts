import type { AxiosResponse } from 'axios';

export interface DownloadedFile {
  name: string;
  /** The media type, without parameters. */
  contentType: string;
  bytes: Uint8Array;
}

const DEFAULT_FILE_NAME = 'export';

/** Reads a binary response. The name comes from its Content-Disposition header. */
export function toDownloadedFile({ headers, data }: AxiosResponse<ArrayBuffer>): DownloadedFile {
  const name = /filename="?([^";/\\]+)/.exec(String(headers['content-disposition']))?.[1];
  return {
    name: name ?? DEFAULT_FILE_NAME,
    contentType: String(headers['content-type']).replace(/;.*/, ''),
    bytes: new Uint8Array(data),
  };
}

/** A `transformResponse` that decodes the JSON of an error response, which arrives as bytes too. */
export function decodeErrorBody(data: ArrayBuffer, _headers: unknown, status = 0): unknown {
  if (status < 400) return data;
  try {
    return JSON.parse(new TextDecoder().decode(data));
  } catch {
    return data;
  }
}
