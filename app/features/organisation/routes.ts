import type { Screens } from '../../navigation/types';
import { AdminScreen } from './AdminScreen';
import { InviteFormScreen } from './InviteFormScreen';
import { InvitesScreen } from './InvitesScreen';
import { MemberScreen } from './MemberScreen';
import { MembersScreen } from './MembersScreen';
import { OrganisationScreen } from './OrganisationScreen';
import { restrictToAdmins } from './restrictToAdmins';
import { SiteFormScreen } from './SiteFormScreen';
import { SitesScreen } from './SitesScreen';

export type OrganisationParams = {
  Admin: undefined;
  Organisation: undefined;
  Members: undefined;
  Member: { memberId: string };
  Invites: undefined;
  InviteForm: undefined;
  Sites: undefined;
  SiteForm: { siteId?: string } | undefined;
};

export const organisationScreens: Screens<OrganisationParams> = {
  Admin: AdminScreen,
  Organisation: restrictToAdmins(OrganisationScreen),
  Members: restrictToAdmins(MembersScreen),
  Member: restrictToAdmins(MemberScreen),
  Invites: restrictToAdmins(InvitesScreen),
  InviteForm: restrictToAdmins(InviteFormScreen),
  Sites: restrictToAdmins(SitesScreen),
  SiteForm: restrictToAdmins(SiteFormScreen),
};
