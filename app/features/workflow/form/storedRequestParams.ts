import type { Request } from '../../../api/schema';

/** What the form of a draft or returned request needs to start all its queries at once. */
export type StoredRequestParams = Pick<Request, 'id' | 'template_id' | 'kind' | 'start_date'>;

/** The route params that open `request` in its form. */
export function getEditParams({ id, template_id, kind, start_date }: Request) {
  return { storedRequest: { id, template_id, kind, start_date } };
}
