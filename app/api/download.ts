import type { AxiosResponse } from 'axios';

export interface DownloadedFile {
  name: string;
  /** The media type, without parameters. */
  contentType: string;
  bytes: Uint8Array;
}

const DEFAULT_FILE_NAME = 'export';

/** The file name in a Content-Disposition header. RFC 6266 encodes one that is not ASCII. */
export function parseFileName(disposition: string): string {
  const encodedName = /filename\*=utf-8''([^;]+)/i.exec(disposition)?.[1];
  const [, quotedName, bareName] = /filename=(?:"((?:\\.|[^"])+)"|([^;]+))/.exec(disposition) ?? [];
  const name = encodedName
    ? decodeURIComponent(encodedName)
    : (quotedName?.replace(/\\(.)/g, '$1') ?? bareName);
  // The name becomes a path segment on the phone.
  return name?.replace(/[/\\]/g, '-') ?? DEFAULT_FILE_NAME;
}

/** Reads a binary response. The name comes from its Content-Disposition header. */
export function toDownloadedFile({ headers, data }: AxiosResponse<ArrayBuffer>): DownloadedFile {
  return {
    name: parseFileName(String(headers['content-disposition'])),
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
