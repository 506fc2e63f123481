import { useState } from 'react';

import type { MemberImport } from '../../../api/schema';
import { useApi, useApiAction, useServices } from '../../../hooks';
import type { PickedDocument } from '../../../services/documents';

/** The chosen file, and the server's latest answer for it. */
export interface ImportState {
  file: PickedDocument;
  result: MemberImport;
}

/** Picks a file and previews it, then applies the same file. */
export function useMemberImport() {
  const api = useApi();
  const { documents } = useServices();
  const [state, setState] = useState<ImportState>();

  async function sendFile(file: PickedDocument, isDryRun: boolean) {
    const form = new FormData();
    form.append('file', file.formPart);
    const result = await api.postForm('/member-imports', form, { query: { dry_run: isDryRun } });
    setState({ file, result });
  }

  const preview = useApiAction({
    request: async () => {
      const file = await documents.pickDocument();
      if (file) await sendFile(file, true);
    },
  });
  const apply = useApiAction({ request: (file: PickedDocument) => sendFile(file, false) });

  return { state, preview, apply };
}
