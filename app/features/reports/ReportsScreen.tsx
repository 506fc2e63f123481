import { useState } from 'react';

import type { MemberRef, ReportType } from '../../api/schema';
import {
  ChipRow,
  isAccessDenied,
  NotAvailable,
  PagedList,
  Screen,
  SectionHeader,
  Text,
} from '../../components';
import { useFormat, useMember, useMoney } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { formatNumber } from '../../utils/format';
import { usePortal } from '../portal/queries';
import { PeriodPicker } from '../timesheets/components/PeriodPicker';
import { getRelativeMonthPeriod } from '../timesheets/period';
import { hasOrganisationScope, listReportTypes } from './access';
import { MemberRow } from './components/MemberRow';
import { ReportExportButton } from './components/ReportExportButton';
import { ReportSummary, ReportSummarySkeleton } from './components/ReportSummary';
import { TeamFilter } from './components/TeamFilter';
import { useReport } from './queries';
import { REPORT_STYLES } from './reportTypes';
import { useOpenRecords } from './useOpenRecords';

interface DashboardProps {
  type: ReportType;
  onTypeChange: (type: ReportType) => void;
}

function Dashboard({ type, onTypeChange }: DashboardProps) {
  const member = useMember();
  const { getToday } = useFormat();
  const [period, setPeriod] = useState(() => getRelativeMonthPeriod(getToday(), 0));
  const [manager, setManager] = useState<MemberRef>();
  const filter = { ...period, type, manager_id: manager?.id };
  const query = useReport(filter);
  const units = { money: useMoney(), distanceUnit: usePortal().data?.distance_unit ?? 'km' };
  const openRecords = useOpenRecords(type);
  const report = isAccessDenied(query.error) ? undefined : query.data;
  const { label, icon, tone } = REPORT_STYLES[type];
  const isOrganisationWide = hasOrganisationScope(member, type);
  const wholeScopeLabel = isOrganisationWide ? 'Everyone' : `${member.name}’s team`;
  const scopeLabel = manager ? `${manager.name}’s team` : wholeScopeLabel;

  return (
    <Screen
      title={`${label} report`}
      isScrollable={false}
      action={<ReportExportButton filter={filter} scopeLabel={scopeLabel} units={units} />}
    >
      <PagedList
        query={{ ...query, data: report?.rows }}
        skeleton={<ReportSummarySkeleton />}
        getKey={(row) => row.member_id}
        renderItem={(row) => (
          <MemberRow
            row={row}
            columns={report?.columns ?? []}
            units={units}
            onPress={() => openRecords(row)}
          />
        )}
        header={
          <>
            <ChipRow
              options={listReportTypes(member).map((value) => ({
                value,
                ...REPORT_STYLES[value],
              }))}
              value={type}
              onChange={onTypeChange}
            />
            <PeriodPicker period={period} onChange={setPeriod} />
            <TeamFilter
              label={scopeLabel}
              clearLabel={wholeScopeLabel}
              isOrganisationWide={isOrganisationWide}
              manager={manager}
              onChange={setManager}
            />
            {report && report.rows.length > 0 && (
              <>
                <ReportSummary
                  key={JSON.stringify(filter)}
                  report={report}
                  tone={tone}
                  units={units}
                />
                <SectionHeader title={`${report.columns[0]?.label} per person`} />
                {report.row_count > report.rows.length && (
                  <Text variant="secondary">
                    The top {formatNumber(report.rows.length)} of {formatNumber(report.row_count)}.
                    An export has everyone.
                  </Text>
                )}
              </>
            )}
          </>
        }
        empty={{
          icon,
          tone,
          title: 'Nothing in this period',
          message: 'Choose other dates or another team.',
        }}
      />
    </Screen>
  );
}

/** The reports that the member may open, by period and team. */
export function ReportsScreen({ navigation, route }: ScreenProps<'Reports'>) {
  const types = listReportTypes(useMember());
  const type = types.find((candidate) => candidate === route.params?.type) ?? types[0];
  if (type)
    return (
      <Dashboard
        type={type}
        onTypeChange={(nextType) => navigation.setParams({ type: nextType })}
      />
    );
  return (
    <Screen title="Reports">
      <NotAvailable />
    </Screen>
  );
}
