import type { Screens } from '../../navigation/types';
import { restrictToAdmins } from '../organisation/restrictToAdmins';
import { ShiftsScreen } from './ShiftsScreen';
import { ShiftTemplateFormScreen } from './ShiftTemplateFormScreen';
import { ShiftTemplatesScreen } from './ShiftTemplatesScreen';

export type SchedulingParams = {
  Shifts: { memberId?: string } | undefined;
  ShiftTemplates: undefined;
  ShiftTemplateForm: { templateId?: string } | undefined;
};

export const schedulingScreens: Screens<SchedulingParams> = {
  Shifts: ShiftsScreen,
  ShiftTemplates: restrictToAdmins(ShiftTemplatesScreen),
  ShiftTemplateForm: restrictToAdmins(ShiftTemplateFormScreen),
};
