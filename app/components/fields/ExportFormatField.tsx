import type { ExportFormat } from '../../api/schema';
import { SegmentedControl } from '../SegmentedControl';
import { Field, type FieldProps } from './Field';

const OPTIONS: { value: ExportFormat; label: string }[] = [
  { value: 'xlsx', label: 'Excel' },
  { value: 'csv', label: 'CSV' },
];

/** The file format of an exported spreadsheet. */
export function ExportFormatField({ value, onChange }: FieldProps<ExportFormat>) {
  return (
    <Field label="Format">
      <SegmentedControl options={OPTIONS} value={value} onChange={onChange} />
    </Field>
  );
}
