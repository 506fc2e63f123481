import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { Document } from '../../../api/schema';
import { Button, IconButton, ListRow, PagedList, Screen } from '../../../components';
import { useApi, useFormat, useMember } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/types';
import { useTheme } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { hasPermission } from '../../../utils/permissions';
import { joinParts } from '../../../utils/text';
import { formatFileSize, useFileExport } from '../../files';
import { useDocuments } from '../queries';

function DocumentRow({ document, canEdit }: { document: Document; canEdit: boolean }) {
  const { title, file, updated_at } = document;
  const api = useApi();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { toDate } = useFormat();
  const open = useFileExport(() => api.download('/files/{id}', { path: { id: file.id } }));
  const idleTrailing = canEdit ? <View /> : undefined;
  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <ListRow
          icon="document-text-outline"
          tone="amber"
          title={title}
          subtitle={joinParts(
            formatDate(toDate(updated_at), 'full'),
            formatFileSize(file.size_bytes),
          )}
          trailing={
            open.isPending ? (
              <ActivityIndicator aria-label="Opening" color={colors.blue} />
            ) : (
              idleTrailing
            )
          }
          onPress={() => open.run()}
        />
      </View>
      {canEdit && (
        <IconButton
          icon="create-outline"
          label={`Edit ${title}`}
          variant="plain"
          color="muted"
          onPress={() => navigation.navigate('DocumentForm', { document })}
        />
      )}
    </View>
  );
}

/** The policy documents. One opens through the share sheet. */
export function DocumentsScreen({ navigation }: ScreenProps<'Documents'>) {
  const isHr = hasPermission(useMember(), 'hr');
  const [search, setSearch] = useState('');
  const documents = useDocuments(search);
  return (
    <Screen
      title="Documents"
      isScrollable={false}
      footer={
        isHr && (
          <Button
            label="Add a document"
            icon="add"
            onPress={() => navigation.navigate('DocumentForm')}
          />
        )
      }
    >
      <PagedList
        query={documents}
        search={{ placeholder: 'Search documents', onSearch: setSearch }}
        getKey={({ id }) => id}
        renderItem={(document) => (
          <DocumentRow key={document.id} document={document} canEdit={isHr} />
        )}
        empty={{
          icon: 'document-text-outline',
          tone: 'amber',
          title: 'No documents yet',
          message: isHr
            ? 'Add the handbook and policies that everyone should have.'
            : 'Your organisation’s policies show here.',
        }}
      />
    </Screen>
  );
}
