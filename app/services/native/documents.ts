import { getDocumentAsync } from 'expo-document-picker';
import { Directory, Paths } from 'expo-file-system';

import type { DocumentService } from '../documents';

export const nativeDocuments: DocumentService = {
  async pickDocument(mediaTypes) {
    const { assets } = await getDocumentAsync({ type: mediaTypes, copyToCacheDirectory: true });
    if (!assets?.[0]) return null;
    // Android refuses a file part that has no type.
    const { uri, name, size, mimeType = 'application/octet-stream' } = assets[0];
    return { name, sizeBytes: size, formPart: { uri, name, type: mimeType } };
  },
  async clearCache() {
    const directory = new Directory(Paths.cache, 'DocumentPicker');
    if (directory.exists) directory.delete();
  },
};
