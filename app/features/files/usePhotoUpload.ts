import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { showErrorToast } from '../../components';
import { useApi, useReportPendingUpload, useServices } from '../../hooks';
import type { Photo, PhotoSource } from '../../services/photos';
import { createId } from '../../utils/createId';
import { getUploadSize } from './photoSize';

/** `id` is the same on every retry, so the photo is stored once. */
type PendingPhoto = Photo & { id: string };

/** Picks a photo and uploads it. After a failure the photo is kept for `retryUpload`. */
export function usePhotoUpload(onUploaded: (fileId: string) => void) {
  const api = useApi();
  const { photos } = useServices();
  const isPicking = useRef(false);
  const [isPreparing, setIsPreparing] = useState(false);
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const [progress, setProgress] = useState(0);
  const upload = useMutation({
    mutationFn: ({ id, formPart }: PendingPhoto) => {
      const form = new FormData();
      form.append('id', id);
      form.append('file', formPart);
      setProgress(0);
      return api.upload(form, setProgress);
    },
    onSuccess: (file) => onUploaded(file.id),
  });
  const pendingPhoto = upload.isSuccess ? undefined : upload.variables;
  const settledStatus = upload.isError ? 'failed' : undefined;
  useReportPendingUpload(isPreparing || upload.isPending ? 'uploading' : settledStatus);

  async function pickPhoto(source: PhotoSource) {
    if (isPicking.current) return;
    isPicking.current = true;
    setIsPreparing(true);
    try {
      const result = await photos.pickPhoto(source, getUploadSize);
      setIsCameraDenied(result.status === 'denied');
      if (result.status === 'picked') upload.mutate({ ...result.photo, id: createId() });
    } catch {
      showErrorToast('That photo couldn’t be opened. Try another.');
    } finally {
      isPicking.current = false;
      setIsPreparing(false);
    }
  }

  return {
    pickPhoto,
    isCameraDenied,
    /** The photo that is uploading, or whose upload failed. */
    pendingPhoto,
    progress,
    errorMessage: upload.error ? (upload.error.fields.file ?? upload.error.message) : undefined,
    retryUpload: () => pendingPhoto && upload.mutate(pendingPhoto),
    discardPhoto: upload.reset,
  };
}
