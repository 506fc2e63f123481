import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { IconButton, ListRow, Sheet } from '../../../components';
import { useApi, useIsOffline, useOrganisation, useServices } from '../../../hooks';
import { useTheme } from '../../../theme';
import { joinParts } from '../../../utils/text';
import { useFileExport } from '../../files';
import { formatPeriod } from '../../timesheets/period';
import { REPORT_TIMEOUT_MS, type ReportFilter } from '../queries';
import { renderReportHtml } from '../reportHtml';
import { REPORT_STYLES } from '../reportTypes';
import type { ReportUnits } from '../values';

interface ReportExportButtonProps {
  filter: ReportFilter;
  scopeLabel: string;
  units: ReportUnits;
}

/** Shares the whole report for `filter`, as a PDF printed on the phone or as the server's XLSX. */
export function ReportExportButton({ filter, scopeLabel, units }: ReportExportButtonProps) {
  const api = useApi();
  const organisation = useOrganisation();
  const { print } = useServices();
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const [isOpen, setIsOpen] = useState(false);

  async function createPdf() {
    const report = await api.get('/reports', {
      query: { ...filter, for_export: true },
      timeoutMs: REPORT_TIMEOUT_MS,
    });
    const heading = {
      title: `${REPORT_STYLES[filter.type].label} report`,
      subtitle: joinParts(organisation.name, formatPeriod(filter), scopeLabel),
    };
    return {
      name: `${filter.type}-report-${filter.from}-to-${filter.to}.pdf`,
      contentType: 'application/pdf',
      bytes: await print.renderPdf(renderReportHtml(report, heading, units)),
    };
  }

  const fileExport = useFileExport((format: 'pdf' | 'xlsx') =>
    format === 'pdf' ? createPdf() : api.download('/reports/export', { query: filter }),
  );

  function handleSelect(format: 'pdf' | 'xlsx') {
    setIsOpen(false);
    void fileExport.run(format);
  }

  return (
    <>
      {fileExport.isPending ? (
        <ActivityIndicator aria-label="Exporting" color={colors.blue} className="h-11 w-11" />
      ) : (
        <IconButton
          icon="share-outline"
          label="Export"
          isDisabled={isOffline}
          onPress={() => setIsOpen(true)}
        />
      )}
      <Sheet title="Export this report" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <View>
          <ListRow
            icon="document-text-outline"
            tone="red"
            title="PDF"
            subtitle="Charts and figures, ready to print"
            onPress={() => handleSelect('pdf')}
          />
          <ListRow
            icon="grid-outline"
            tone="green"
            title="Excel workbook"
            subtitle="One row for each person"
            onPress={() => handleSelect('xlsx')}
          />
        </View>
      </Sheet>
    </>
  );
}
