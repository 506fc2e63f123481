import { Button, Card, IconCircle, Screen, Text } from '../../components';
import { useApiAction, useIsOffline, useServices } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { useRemoteSource } from '../files';

const ARCHIVE = { name: 'daymark-export.zip', contentType: 'application/zip' };

/** Exports everything that the organisation has stored, or leads to its deletion. */
export function OrganisationDataScreen({ navigation }: ScreenProps<'OrganisationData'>) {
  const { share } = useServices();
  const isOffline = useIsOffline();
  // The archive holds every upload, so it is streamed to disk.
  const source = useRemoteSource('/organisation/export');
  const exportData = useApiAction({
    request: () => share.shareRemoteFile({ ...ARCHIVE, ...source }),
  });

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
        <Button
          label="Export all data"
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
