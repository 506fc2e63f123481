import { Button, Card, IconCircle, Notice, Screen, Text } from '../../components';
import { useIsOffline } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { useOrganisationExport } from './useOrganisationExport';

/** Exports everything that the organisation has stored, or leads to its deletion. */
export function OrganisationDataScreen({ navigation }: ScreenProps<'OrganisationData'>) {
  const isOffline = useIsOffline();
  const exportData = useOrganisationExport();

  return (
    <Screen title="Your data">
      <Card className="gap-2">
        <IconCircle icon="archive-outline" size={48} />
        <Text variant="title" role="heading">
          Take a copy
        </Text>
        <Text color="muted">
          One ZIP file of every record and upload. It leaves out passwords, and chats that you are
          not in. It can take a few minutes, so keep Daymark open.
        </Text>
        {exportData.error ? <Notice tone="red" message={exportData.error} /> : null}
        <Button
          label={exportData.isPending ? 'Exporting…' : 'Export all data'}
          className="mt-2"
          isLoading={exportData.isPending}
          isDisabled={isOffline}
          onPress={() => exportData.run()}
        />
      </Card>
      <Card className="gap-2">
        <IconCircle icon="trash-outline" tone="red" size={48} />
        <Text variant="title" role="heading">
          Leave Daymark
        </Text>
        <Text color="muted">Deletes the organisation and its records for everyone.</Text>
        <Button
          label="Delete organisation"
          variant="danger"
          className="mt-2"
          onPress={() => navigation.navigate('DeleteOrganisation')}
        />
      </Card>
    </Screen>
  );
}
