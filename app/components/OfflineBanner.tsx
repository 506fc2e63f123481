import { useIsOffline } from '../hooks/useIsOffline';
import { Notice } from './Notice';

/** Shows "Offline" while the server is unreachable, followed by `detail` if there is one. */
export function OfflineBanner({ detail }: { detail?: string }) {
  if (!useIsOffline()) return null;
  return (
    <Notice
      tone="amber"
      icon="cloud-offline-outline"
      message={detail ? `Offline · ${detail}` : 'Offline'}
    />
  );
}
