import type { ReportType } from '../../api/schema';
import type { Screens } from '../../navigation/types';
import { ReportsScreen } from './ReportsScreen';

export type ReportsParams = {
  /** `type` defaults to the first report that the member may open. */
  Reports: { type?: ReportType } | undefined;
};

export const reportsScreens: Screens<ReportsParams> = { Reports: ReportsScreen };
