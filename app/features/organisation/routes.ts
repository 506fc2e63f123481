import type { Screens } from '../../navigation/types';
import { AdminScreen } from './AdminScreen';
import { AuditLogScreen } from './AuditLogScreen';
import { DeleteOrganisationScreen } from './DeleteOrganisationScreen';
import { InviteFormScreen } from './InviteFormScreen';
import { InvitesScreen } from './InvitesScreen';
import { MemberScreen } from './MemberScreen';
import { MembersScreen } from './MembersScreen';
import { OrganisationDataScreen } from './OrganisationDataScreen';
import { OrganisationScreen } from './OrganisationScreen';
import { restrictToAdmins } from './restrictToAdmins';
import { restrictToPermission } from './restrictToPermission';
import { SiteFormScreen } from './SiteFormScreen';
import { SitesScreen } from './SitesScreen';
import { SubscriptionScreen } from './SubscriptionScreen';

export type OrganisationParams = {
  Admin: undefined;
  Organisation: undefined;
  Members: undefined;
  Member: { memberId: string };
  Invites: undefined;
  InviteForm: undefined;
  Sites: undefined;
  SiteForm: { siteId?: string } | undefined;
  AuditLog: undefined;
  Subscription: undefined;
  OrganisationData: undefined;
  DeleteOrganisation: undefined;
};

export const organisationScreens: Screens<OrganisationParams> = {
  Admin: AdminScreen,
  Organisation: restrictToAdmins(OrganisationScreen),
  Members: restrictToPermission('hr', MembersScreen),
  Member: restrictToPermission('hr', MemberScreen),
  Invites: restrictToPermission('hr', InvitesScreen),
  InviteForm: restrictToAdmins(InviteFormScreen),
  Sites: restrictToAdmins(SitesScreen),
  SiteForm: restrictToAdmins(SiteFormScreen),
  AuditLog: restrictToAdmins(AuditLogScreen),
  Subscription: restrictToAdmins(SubscriptionScreen),
  OrganisationData: restrictToAdmins(OrganisationDataScreen),
  DeleteOrganisation: restrictToAdmins(DeleteOrganisationScreen),
};
