import { View } from 'react-native';

import type { ExportFormat } from '../../../api/schema';
import {
  Button,
  Card,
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

const FORMAT_LABELS: Record<ExportFormat, string> = { xlsx: 'Excel', csv: 'CSV' };

function ExportButton({ format, isTemplate }: { format: ExportFormat; isTemplate: boolean }) {
  const api = useApi();
  const { run, isPending } = useFileExport(() =>
    api.download('/member-exports', { query: { format, template_only: isTemplate } }),
  );
  return (
    <Button
      label={`${FORMAT_LABELS[format]} ${isTemplate ? 'template' : 'export'}`}
      variant="secondary"
      isLoading={isPending}
      isDisabled={useIsOffline()}
      className="flex-1"
      onPress={() => run()}
    />
  );
}

function ExportButtons({ isTemplate }: { isTemplate: boolean }) {
  return (
    <View className="flex-row gap-2">
      <ExportButton format="xlsx" isTemplate={isTemplate} />
      <ExportButton format="csv" isTemplate={isTemplate} />
    </View>
  );
}

/** How an import works, with the template and the export of current members. */
export function ImportGuide() {
  return (
    <>
      <Card>
        <Timeline items={STEPS} />
      </Card>
      <SectionHeader title="Start from a template" />
      <ExportButtons isTemplate />
      <SectionHeader title="Export your members" />
      <ExportButtons isTemplate={false} />
      <Text variant="secondary">To change many people at once, edit the export and import it.</Text>
    </>
  );
}
