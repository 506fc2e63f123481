import { useState } from 'react';

import { toApiError } from '../../api/ApiError';
import { useApiAction, useServices } from '../../hooks';
import { useRemoteSource } from '../files';

const ARCHIVE = { name: 'daymark-export.zip', contentType: 'application/zip' };

function describeFailure(cause: unknown): string {
  const { kind, status, message } = toApiError(cause);
  if (status === undefined) {
    return 'The download stopped before it finished. Check your connection and that this phone has free space, then try again with Daymark open.';
  }
  if (kind === 'forbidden') return 'Only an admin can export this, and you are no longer one.';
  if (kind === 'server') return 'Daymark couldn’t prepare the export. Try again in a few minutes.';
  return message;
}

/** Streams the organisation's archive to disk and shares it. `error` says why that last failed. */
export function useOrganisationExport() {
  const { share } = useServices();
  const source = useRemoteSource('/organisation/export');
  const [error, setError] = useState<string>();
  const action = useApiAction({
    request: async () => {
      setError(undefined);
      // A toast could expire unseen during a download of several minutes.
      await share
        .shareRemoteFile({ ...ARCHIVE, ...source })
        .catch((cause) => setError(describeFailure(cause)));
    },
  });
  return { ...action, error };
}
