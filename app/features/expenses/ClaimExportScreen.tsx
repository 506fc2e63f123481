import { useState } from 'react';

import type { ExportFormat } from '../../api/schema';
import {
  Button,
  DateField,
  ExportFormatField,
  Field,
  Screen,
  SegmentedControl,
  Text,
} from '../../components';
import { useApi, useFormat, useIsOffline } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { useFileExport } from '../files';
import { PAYMENT_STATUS_OPTIONS } from './paymentStatuses';
import { useClaimTotals } from './queries';

/** Shares a spreadsheet of the claims to pay, or of those paid in a period. */
export function ClaimExportScreen({ route }: ScreenProps<'ClaimExport'>) {
  const api = useApi();
  const isOffline = useIsOffline();
  const today = useFormat().getToday();
  const [status, setStatus] = useState(route.params.status);
  const [format, setFormat] = useState<ExportFormat>('xlsx');
  const [from, setFrom] = useState(`${today.slice(0, 7)}-01`);
  const [to, setTo] = useState(today);
  const totals = useClaimTotals({ everyone: true }).data;
  const hasPayableClaims = totals?.some(
    (total) => total.status === 'to_pay' && total.claim_count > 0,
  );
  const isExportEmpty = status === 'to_pay' && hasPayableClaims === false;
  const exportFile = useFileExport(() =>
    api.download('/claims/export', {
      query: { format, status, ...(status === 'paid' && { from, to }) },
    }),
  );

  return (
    <Screen
      title="Export claims"
      footer={
        <Button
          label="Export"
          icon="share-outline"
          isLoading={exportFile.isPending}
          isDisabled={isOffline || isExportEmpty}
          onPress={() => exportFile.run()}
        />
      }
    >
      <Text color="muted">The file has one row for each item of a claim.</Text>
      <Field
        label="Claims"
        hint={isExportEmpty ? 'There is nothing to pay, so nothing to export.' : undefined}
      >
        <SegmentedControl options={PAYMENT_STATUS_OPTIONS} value={status} onChange={setStatus} />
      </Field>
      {status === 'paid' && (
        <>
          <DateField label="Paid from" value={from} maximumDate={to} onChange={setFrom} />
          <DateField label="Paid until" value={to} minimumDate={from} onChange={setTo} />
        </>
      )}
      <ExportFormatField value={format} onChange={setFormat} />
    </Screen>
  );
}
