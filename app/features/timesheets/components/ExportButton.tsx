import { useState } from 'react';

import type { ExportFormat } from '../../../api/schema';
import { Button, ExportFormatField, Field, SegmentedControl, Sheet } from '../../../components';
import { useApi, useIsOffline } from '../../../hooks';
import { useFileExport } from '../../files';
import { formatPeriod, type Period } from '../period';

const LAYOUTS = [
  { value: 'summary', label: 'Summary' },
  { value: 'daily', label: 'Per day' },
] as const;

/** Exports the timesheets of `period` to the share sheet, after a choice of layout and format. */
export function ExportButton({ period }: { period: Period }) {
  const api = useApi();
  const isOffline = useIsOffline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [format, setFormat] = useState<ExportFormat>('xlsx');
  const [layout, setLayout] = useState<'summary' | 'daily'>('summary');
  const isPerDay = layout === 'daily';
  const fileExport = useFileExport(() =>
    api.download('/timesheets/export', { query: { ...period, format, per_day: isPerDay } }),
  );

  function handleShare() {
    setIsSheetOpen(false);
    void fileExport.run();
  }

  return (
    <>
      <Button
        label="Export"
        icon="share-outline"
        className="flex-1"
        isLoading={fileExport.isPending}
        isDisabled={isOffline}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        title={`Export ${formatPeriod(period)}`}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <Field
          label="Rows"
          hint={isPerDay ? 'One row for each person and day.' : 'One row for each person.'}
        >
          <SegmentedControl options={LAYOUTS} value={layout} onChange={setLayout} />
        </Field>
        <ExportFormatField value={format} onChange={setFormat} />
        <Button label="Share file" className="mt-1" onPress={handleShare} />
      </Sheet>
    </>
  );
}
