import { NavigationRouteContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { createStore, useStore } from 'zustand';

export type UploadStatus = 'uploading' | 'failed';

interface PendingUpload {
  routeKey: string | undefined;
  status: UploadStatus;
}

const store = createStore<{ uploads: PendingUpload[] }>(() => ({ uploads: [] }));

const useRouteKey = () => useContext(NavigationRouteContext)?.key;

/** Tells this screen's forms about a photo that the server lacks, for as long as `status` is set. */
export function useReportPendingUpload(status: UploadStatus | undefined) {
  const routeKey = useRouteKey();
  useEffect(() => {
    if (!status) return;
    const upload = { routeKey, status };
    store.setState(({ uploads }) => ({ uploads: [...uploads, upload] }));
    return () =>
      store.setState(({ uploads }) => ({ uploads: uploads.filter((other) => other !== upload) }));
  }, [routeKey, status]);
}

/** The status of a photo on this screen that a save would omit, or undefined when there is none. */
export function usePendingUpload(): UploadStatus | undefined {
  const routeKey = useRouteKey();
  return useStore(
    store,
    ({ uploads }) => uploads.find((upload) => upload.routeKey === routeKey)?.status,
  );
}
