import { useState } from 'react';

import type { ExportFormat } from '../../../api/schema';
import {
  Button,
  Card,
  ExportFormatField,
  SectionHeader,
  Text,
  Timeline,
  type TimelineItem,
} from '../../../components';
import { useApi, useIsOffline } from '../../../hooks';
import { useFileExport } from '../../files';

const STEPS: TimelineItem[] = [
  {
    id: 'fill',
    icon: 'grid-outline',
    tone: 'blue',
    title: 'Fill in a spreadsheet',
    subtitle: 'One row for each person, in Excel or CSV. Only name and email are needed.',
  },
  {
    id: 'check',
    icon: 'eye-outline',
    tone: 'amber',
    title: 'Check the preview',
    subtitle: 'People are matched by email. Nothing changes until you confirm.',
  },
  {
    id: 'share',
    icon: 'ticket-outline',
    tone: 'green',
    title: 'Share the invite codes',
    subtitle: 'You can schedule people before they join.',
  },
];

/** How an import works, with the template and the export of current members. */
export function ImportGuide() {
  const api = useApi();
  const isOffline = useIsOffline();
  const [format, setFormat] = useState<ExportFormat>('xlsx');
  const downloadMembers = (isTemplate: boolean) =>
    api.download('/member-exports', { query: { format, template_only: isTemplate } });
  const template = useFileExport(() => downloadMembers(true));
  const members = useFileExport(() => downloadMembers(false));

  return (
    <>
      <Card>
        <Timeline items={STEPS} />
      </Card>
      <SectionHeader title="Get a spreadsheet" />
      <ExportFormatField value={format} onChange={setFormat} />
      <Button
        label="Blank template"
        icon="grid-outline"
        variant="secondary"
        isLoading={template.isPending}
        isDisabled={isOffline}
        onPress={() => template.run()}
      />
      <Button
        label="Export members"
        icon="share-outline"
        variant="secondary"
        isLoading={members.isPending}
        isDisabled={isOffline}
        onPress={() => members.run()}
      />
      <Text variant="secondary">To change many people at once, edit the export and import it.</Text>
    </>
  );
}
