import type { Api } from '../../../app/api/client';
import type { AuthSession, InviteInput, Member } from '../../../app/api/schema';
import type { Coordinates } from '../../../app/utils/geo';
import { createClient, TEST_DATE } from './server';

export const PASSWORD = 'correct horse battery';
const SITE = { name: 'Depot', lat: 51.5072, lng: -0.1276, radius_m: 150 };

const METRES_PER_DEGREE_OF_LATITUDE = 111_195;

/** A registered member, with a client that calls the server as them. */
export interface Account extends Member {
  api: Api;
}

function toAccount({ member, token }: AuthSession): Account {
  return { ...member, api: createClient(token) };
}

/** Returns an address that no other test on this server uses. */
export function createEmail(): string {
  return `${crypto.randomUUID()}@acme.test`;
}

/** Returns the position `distanceM` metres north of SITE. */
export function getPositionFromSite(distanceM: number): Coordinates {
  return { lat: SITE.lat + distanceM / METRES_PER_DEGREE_OF_LATITUDE, lng: SITE.lng };
}

/** Registers an organisation in London and returns its admin. */
export async function registerAdmin(): Promise<Account> {
  const organisation = { name: 'Acme Test', timezone: 'Europe/London', currency: 'GBP' };
  const body = { name: 'Ada Admin', email: createEmail(), password: PASSWORD, organisation };
  return toAccount(await createClient().post('/auth/register', { body }));
}

/** Invites and registers a member of `admin`'s organisation, by default an office employee. */
export async function addMember(
  admin: Account,
  { name = 'Eve Employee', ...invite }: Partial<InviteInput> & { name?: string } = {},
): Promise<Account> {
  const { code } = await admin.api.post('/invites', { body: { role: 'employee', ...invite } });
  const body = { code, name, email: createEmail(), password: PASSWORD };
  return toAccount(await createClient().post('/invites/accept', { body }));
}

/** Adds SITE and gives `member` a shift there from 09:00 to 18:00 on TEST_DATE. */
export async function addShift({ api }: Account, member: Member) {
  const site = await api.post('/sites', { body: SITE });
  const template = await api.post('/shift-templates', {
    body: { name: 'Depot day', start: '09:00', end: '18:00', site_id: site.id },
  });
  const body = { member_id: member.id, date: TEST_DATE, template_id: template.id };
  await api.post('/shifts', { body });
}

/** Returns the clock records that the server holds for `account` today. */
export async function listClockRecords({ api }: Account) {
  const { today } = await api.get('/portal');
  return today.records;
}
