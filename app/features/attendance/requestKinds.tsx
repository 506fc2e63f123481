import type { Request } from '../../api/schema';
import { useFormat } from '../../hooks';
import { formatDate } from '../../utils/dates';
import { getText, type KindDefinition, type RequestData } from '../workflow/kindDefinition';
import { useAttendanceDay } from './queries';
import { CorrectionFields, getReplacedIds } from './requests/CorrectionFields';
import { MAX_OVERTIME_MIN, OvertimeFields, parseMinutes } from './requests/OvertimeFields';
import {
  CorrectionRows,
  DaySection,
  OvertimeRows,
  OvertimeSection,
} from './requests/RequestDetails';

function summariseRequest({ title, start_date }: Request) {
  return { title, subtitle: start_date && formatDate(start_date) };
}

function PrefetchDay({ initialData }: { initialData: RequestData }) {
  const { getToday } = useFormat();
  useAttendanceDay(getText(initialData, 'date') || getToday(), getText(initialData, 'member_id'));
  return null;
}

/** A request to add or replace a clock record. */
export const correctionKind: KindDefinition = {
  label: 'Clock correction',
  icon: 'time-outline',
  tone: 'green',
  summarise: summariseRequest,
  getInitialContent: ({ data, items }, { format }) => ({
    items,
    data: {
      date: getText(data, 'date') || format.getToday(),
      member_id: getText(data, 'member_id'),
      clock_in_at: getText(data, 'clock_in_at'),
      clock_out_at: getText(data, 'clock_out_at'),
      replaced_record_ids: getReplacedIds(data),
      reason: getText(data, 'reason'),
    },
  }),
  validate: ({ data }) => ({
    clock_in_at:
      data.clock_in_at || data.clock_out_at ? undefined : 'Choose a clock-in, a clock-out or both',
    reason: getText(data, 'reason').trim() ? undefined : 'Say what happened',
  }),
  Prefetch: PrefetchDay,
  Fields: CorrectionFields,
  DetailRows: CorrectionRows,
  DetailSection: DaySection,
};

/** A request to count extra minutes. The form holds `minutes` as text. */
export const overtimeKind: KindDefinition = {
  label: 'Overtime',
  icon: 'hourglass-outline',
  tone: 'orange',
  summarise: summariseRequest,
  getInitialContent: ({ data, items }, { format }) => ({
    items,
    data: {
      date: getText(data, 'date') || format.getToday(),
      minutes: String(data.minutes ?? ''),
      reason: getText(data, 'reason'),
    },
  }),
  validate: ({ data }) => ({
    minutes: parseMinutes(data) ? undefined : `Enter a whole number from 1 to ${MAX_OVERTIME_MIN}`,
  }),
  serialise: ({ data, items }) => ({
    items,
    data: { ...data, minutes: parseMinutes(data) ?? data.minutes },
  }),
  Prefetch: PrefetchDay,
  Fields: OvertimeFields,
  DetailRows: OvertimeRows,
  DetailSection: OvertimeSection,
};
