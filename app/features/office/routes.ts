import type { Screens } from '../../navigation/types';

export type OfficeParams = {
  Announcements: undefined;
  Announcement: { id: string };
  Bookings: { date?: string } | undefined;
  Resources: undefined;
  Assets: undefined;
  Documents: undefined;
};

export const officeScreens: Screens<Record<never, never>> = {};
