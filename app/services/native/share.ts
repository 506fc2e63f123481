import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { createStatusError } from '../../api/ApiError';
import type { ShareService } from '../share';

const getExportDirectory = () => new Directory(Paths.cache, 'exports');

/** expo-file-system reports an HTTP status only in its error's message. */
function throwDownloadError(error: Error): never {
  const status = /has status:? (\d{3})/.exec(error.message)?.[1];
  throw status ? createStatusError(Number(status)) : error;
}

export const nativeShare: ShareService = {
  async shareText(message) {
    await Share.share({ message });
  },
  // The file outlives the call, because on Android the receiving app reads it later.
  async shareFile({ name, contentType, bytes }) {
    const file = new File(getExportDirectory(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType: contentType, dialogTitle: name });
  },
  async shareRemoteFile({ name, contentType, uri, headers }) {
    const directory = getExportDirectory();
    directory.create({ idempotent: true });
    const file = await File.downloadFileAsync(uri, new File(directory, name), {
      headers,
      idempotent: true,
    }).catch(throwDownloadError);
    await shareAsync(file.uri, { mimeType: contentType, dialogTitle: name });
  },
  async clearCache() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
