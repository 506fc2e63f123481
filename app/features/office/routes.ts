import type { Announcement, Asset, Document, Resource } from '../../api/schema';
import type { Screens } from '../../navigation/types';
import { restrictScreen } from '../organisation/restrictScreen';
import { restrictToAdmins } from '../organisation/restrictToAdmins';
import { restrictToPermission } from '../organisation/restrictToPermission';
import { canAnnounce } from './announcements/access';
import { AnnouncementFormScreen } from './announcements/AnnouncementFormScreen';
import { AnnouncementScreen } from './announcements/AnnouncementScreen';
import { AnnouncementsScreen } from './announcements/AnnouncementsScreen';
import { UnreadMembersScreen } from './announcements/UnreadMembersScreen';
import { AssetFormScreen } from './assets/AssetFormScreen';
import { AssetReturnScreen } from './assets/AssetReturnScreen';
import { AssetScreen } from './assets/AssetScreen';
import { AssetsScreen } from './assets/AssetsScreen';
import { BookingFormScreen } from './bookings/BookingFormScreen';
import { BookingsScreen } from './bookings/BookingsScreen';
import type { Span } from './bookings/bookingTimes';
import { ResourceFormScreen } from './bookings/ResourceFormScreen';
import { ResourcesScreen } from './bookings/ResourcesScreen';
import { DocumentFormScreen } from './documents/DocumentFormScreen';
import { DocumentsScreen } from './documents/DocumentsScreen';

/** A form edits the record that it is given, and otherwise creates one. */
export type OfficeParams = {
  Announcements: undefined;
  Announcement: { id: string };
  AnnouncementForm: { announcement: Announcement } | undefined;
  AnnouncementUnread: { id: string };
  Bookings: { date?: string; resourceId?: string } | undefined;
  BookingForm: { resource: Resource; span: Span };
  Resources: undefined;
  ResourceForm: { resource: Resource } | undefined;
  Assets: undefined;
  Asset: { id: string };
  AssetForm: { asset: Asset } | undefined;
  AssetReturn: { asset: Asset };
  Documents: undefined;
  DocumentForm: { document: Document } | undefined;
};

export const officeScreens: Screens<OfficeParams> = {
  Announcements: AnnouncementsScreen,
  Announcement: AnnouncementScreen,
  AnnouncementForm: restrictScreen(canAnnounce, AnnouncementFormScreen),
  AnnouncementUnread: UnreadMembersScreen,
  Bookings: BookingsScreen,
  BookingForm: BookingFormScreen,
  Resources: restrictToAdmins(ResourcesScreen),
  ResourceForm: restrictToAdmins(ResourceFormScreen),
  Assets: AssetsScreen,
  Asset: AssetScreen,
  AssetForm: restrictToPermission('hr', AssetFormScreen),
  AssetReturn: restrictToPermission('hr', AssetReturnScreen),
  Documents: DocumentsScreen,
  DocumentForm: restrictToPermission('hr', DocumentFormScreen),
};
