import { StackActions } from '@react-navigation/native';
import { object, string } from 'yup';

import type { Link, LinkType } from '../api/schema';
import type { RootParams, ScreenName } from './types';

type Route = { [Name in ScreenName]: { name: Name; params?: RootParams[Name] } }[ScreenName];

/** The screen that each type of link opens, from the Inbox and from a push. */
const ROUTES_BY_LINK_TYPE: Record<LinkType, (link: Omit<Link, 'type'>) => Route | undefined> = {
  request: ({ id }) => (id ? { name: 'RequestDetail', params: { id } } : undefined),
  schedule: ({ date }) => ({ name: 'Schedule', params: { date } }),
  clock: () => ({ name: 'Clock' }),
  thread: ({ id }) => (id ? { name: 'Thread', params: { id } } : undefined),
  task: ({ id }) => (id ? { name: 'Task', params: { id } } : undefined),
  project: ({ id }) => (id ? { name: 'Project', params: { id } } : undefined),
  customer: ({ id }) => (id ? { name: 'Customer', params: { id } } : undefined),
  opportunity: ({ id }) => (id ? { name: 'Opportunity', params: { id } } : undefined),
  announcement: ({ id }) => (id ? { name: 'Announcement', params: { id } } : undefined),
  bookings: () => ({ name: 'Bookings' }),
  assets: () => ({ name: 'Assets' }),
};

/** The type of link that opens each screen of a single record. */
const LINK_TYPES_BY_SCREEN: Partial<Record<string, LinkType>> = {
  RequestDetail: 'request',
  Thread: 'thread',
  Task: 'task',
  Project: 'project',
  Customer: 'customer',
  Opportunity: 'opportunity',
  Announcement: 'announcement',
} satisfies Partial<Record<ScreenName, LinkType>>;

const linkSchema = object({
  type: string().required(),
  id: string(),
  date: string().matches(/^\d{4}-\d{2}-\d{2}$/),
})
  .required()
  .strict();

function isLinkType(type: string): type is LinkType {
  return Object.hasOwn(ROUTES_BY_LINK_TYPE, type);
}

/** The link in a push's payload, or undefined when it is malformed or of an unknown type. */
export function parseLink(data: unknown): Link | undefined {
  if (!linkSchema.isValidSync(data) || !isLinkType(data.type)) return undefined;
  return { type: data.type, id: data.id, date: data.date };
}

/** The action that opens the link in `data`, or undefined when there is none to open. */
export function createLinkAction(data: unknown) {
  const link = parseLink(data);
  const route = link && ROUTES_BY_LINK_TYPE[link.type](link);
  // `navigate` would reuse an open screen of the same name, with another record's typed input.
  return route && StackActions.push(route.name, route.params);
}

/** The link to the record that `route` shows, or undefined when it shows no single record. */
export function findRecordLink(route?: { name: string; params?: object }): Link | undefined {
  return route && parseLink({ ...route.params, type: LINK_TYPES_BY_SCREEN[route.name] });
}
