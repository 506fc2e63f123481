import type { Page } from '@playwright/test';

export interface RecordedRead {
  routeKey: string;
  routeName: string;
  path: string;
  /** The path of a read of the same route that had been answered when this one started. */
  precedingPath?: string;
  isAnswered: boolean;
}

const MAX_PORTAL_READ_COUNT = 1;
const MAX_READ_COUNT = 3;
const UUID_PATTERN = /[0-9a-f-]{36}/g;

/**
 * Records the reads that open each route: those made before the first tap or keystroke on it.
 * A refetch after a live event or a write is omitted: a repeated URL, or a thread's changes.
 */
export function recordOpeningReads(page: Page) {
  return page.evaluateHandle(() => {
    const { navigationRef, services } = daymarkDev;
    const reads: RecordedRead[] = [];
    const requestedUrls = new Set<string>();
    const usedRouteKeys = new Set<string | undefined>();
    const controller = new AbortController();
    const markRouteUsed = () => usedRouteKeys.add(navigationRef.getCurrentRoute()?.key);
    for (const type of ['pointerdown', 'input'])
      addEventListener(type, markRouteUsed, { capture: true, signal: controller.signal });

    const unsubscribe = services.network.subscribeToRequests(
      ({ method, url = '', params }, response) => {
        const route = navigationRef.getCurrentRoute();
        const isRead =
          method === 'get' ? !/^\/(files|healthz)/.test(url) : url.endsWith('/preview');
        const fullUrl = url + JSON.stringify(params);
        const isRefetch = requestedUrls.has(fullUrl) || url.endsWith('/changes');
        requestedUrls.add(fullUrl);
        if (!route || !isRead || isRefetch || usedRouteKeys.has(route.key)) return;

        const preceding = reads.find(
          ({ routeKey, isAnswered }) => routeKey === route.key && isAnswered,
        );
        const read = {
          routeKey: route.key,
          routeName: route.name,
          path: url,
          precedingPath: preceding?.path,
          isAnswered: false,
        };
        reads.push(read);
        void Promise.allSettled([response]).then(() => (read.isAnswered = true));
      },
    );

    return {
      stop() {
        controller.abort();
        unsubscribe();
        return reads;
      },
    };
  });
}

function listRouteViolations(routeName: string, reads: RecordedRead[]) {
  const maxCount = routeName === 'Portal' ? MAX_PORTAL_READ_COUNT : MAX_READ_COUNT;
  const paths = reads.map(({ path }) => path);
  const templates = paths.map((path) => path.replace(UUID_PATTERN, '{id}'));
  const sequentialReads = reads.filter(({ precedingPath }) => precedingPath);
  return [
    paths.length > maxCount && `makes more than ${maxCount}: ${paths.join(', ')}`,
    new Set(templates).size < new Set(paths).size && `makes one per row: ${paths.join(', ')}`,
    ...sequentialReads.map(({ path, precedingPath }) => `requests ${path} after ${precedingPath}`),
  ].flatMap((violation) => (violation ? `${routeName} ${violation}` : []));
}

/** Describes each way in which `reads` exceed the budget of the route that made them. */
export function listBudgetViolations(reads: RecordedRead[]) {
  const routeNamesByKey = new Map(reads.map(({ routeKey, routeName }) => [routeKey, routeName]));
  return [...routeNamesByKey].flatMap(([key, routeName]) =>
    listRouteViolations(
      routeName,
      reads.filter(({ routeKey }) => routeKey === key),
    ),
  );
}
