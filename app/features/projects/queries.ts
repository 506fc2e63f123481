import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import type { operations, ProjectState } from '../../api/schema';
import { useAllPagesQuery, useApi, usePagedQuery } from '../../hooks';

export type TaskFilter = Omit<
  NonNullable<operations['listTasks']['parameters']['query']>,
  'cursor' | 'limit'
>;

/** The record that claims are charged to. */
export interface CostOwner {
  type: 'project' | 'customer';
  id: string;
}

const FIRST_PAGE: { cursor?: string } = {};

/** The projects in `state` whose name contains `search`, page by page. */
export function useProjects(state: ProjectState, search: string, options?: { enabled: boolean }) {
  const api = useApi();
  return usePagedQuery(
    ['tasks', 'projects', state, search],
    (page) => api.get('/projects', { query: { state, q: search || undefined, ...page } }),
    options,
  );
}

/** One project, with its members. */
export function useProject(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['tasks', 'project', id],
    queryFn: () => api.get('/projects/{id}', { path: { id } }),
  });
}

/** The tasks that match `filter`, page by page. Without `project_id`, those of the member. */
export function useTasks(filter: TaskFilter) {
  const api = useApi();
  return usePagedQuery(['tasks', 'list', filter], (page) =>
    api.get('/tasks', { query: { ...filter, ...page } }),
  );
}

/** One task. */
export function useTask(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['tasks', 'detail', id],
    queryFn: () => api.get('/tasks/{id}', { path: { id } }),
  });
}

/** A task's comments, newest first. */
export function useTaskComments(id: string) {
  const api = useApi();
  return useAllPagesQuery(['tasks', 'comments', id], (page) =>
    api.get('/tasks/{id}/comments', { path: { id }, query: page }),
  );
}

/** The approved claims that are charged to a record, page by page, and the sum of all pages. */
export function useCosts({ type, id }: CostOwner) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['requests', 'costs', type, id],
    queryFn: ({ pageParam }) =>
      type === 'project'
        ? api.get('/projects/{id}/costs', { path: { id }, query: pageParam })
        : api.get('/customers/{id}/costs', { path: { id }, query: pageParam }),
    initialPageParam: FIRST_PAGE,
    getNextPageParam: ({ next_cursor }) => (next_cursor ? { cursor: next_cursor } : null),
    select: ({ pages }) => ({
      totalMinor: pages[0]?.total_minor ?? 0,
      // A claim that the member may not open has no id, so its index identifies it.
      costs: pages
        .flatMap((page) => page.items)
        .map((cost, index) => ({ ...cost, key: cost.request_id ?? String(index) })),
    }),
  });
}
