import type { Screens } from '../../navigation/types';
import { restrictToAdmins } from '../organisation/restrictToAdmins';
import { AutofillScreen } from './batch/AutofillScreen';
import type { BatchRequest } from './batch/preview';
import { SchedulePreviewScreen } from './batch/SchedulePreviewScreen';
import { ScheduleScreen } from './ScheduleScreen';
import { ScheduleSettingsScreen } from './ScheduleSettingsScreen';
import { ShiftTemplateFormScreen } from './ShiftTemplateFormScreen';
import { ShiftTemplatesScreen } from './ShiftTemplatesScreen';
import { UpcomingShiftsScreen } from './UpcomingShiftsScreen';

export type SchedulingParams = {
  /** Shows the week of `date`, with only the row of `memberId`. */
  Schedule: { date?: string; memberId?: string } | undefined;
  Autofill: { weekStart: string; memberId?: string };
  SchedulePreview: BatchRequest;
  UpcomingShifts: undefined;
  ScheduleSettings: undefined;
  ShiftTemplates: undefined;
  ShiftTemplateForm: { templateId?: string } | undefined;
};

export const schedulingScreens: Screens<SchedulingParams> = {
  Schedule: ScheduleScreen,
  Autofill: AutofillScreen,
  SchedulePreview: SchedulePreviewScreen,
  UpcomingShifts: UpcomingShiftsScreen,
  ScheduleSettings: restrictToAdmins(ScheduleSettingsScreen),
  ShiftTemplates: restrictToAdmins(ShiftTemplatesScreen),
  ShiftTemplateForm: restrictToAdmins(ShiftTemplateFormScreen),
};
