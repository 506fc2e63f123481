import type { paths } from './schema';

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths of the contract that define method `M`. */
export type PathWith<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends { responses: object } ? P : never;
}[keyof paths];

/** The paths whose GET answers with a file. */
export type DownloadPath = {
  [P in keyof paths]: paths[P]['get'] extends { responses: { 200: { content: { '*/*': string } } } }
    ? P
    : never;
}[keyof paths];

/** The paths whose POST takes a multipart form. */
export type FormPath = {
  [P in keyof paths]: paths[P]['post'] extends {
    requestBody: { content: { 'multipart/form-data': object } };
  }
    ? P
    : never;
}[keyof paths];

type Json<Body> = { content: { 'application/json': Body } };

/** The `path`, `query` and `body` of an operation, each required where the contract requires it. */
export type RequestInput<M extends Method, P extends keyof paths> = paths[P][M] extends {
  parameters: infer Parameters;
}
  ? Omit<Parameters, 'header' | 'cookie'> &
      (paths[P][M] extends { requestBody: Json<infer Body> } ? { body: Body } : { body?: never })
  : never;

/** The body of an operation's success response. */
export type ResponseBody<M extends Method, P extends keyof paths> = paths[P][M] extends {
  responses: { 200: Json<infer Body> } | { 201: Json<infer Body> };
}
  ? Body
  : void;

/** One page of a list operation. */
export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}
