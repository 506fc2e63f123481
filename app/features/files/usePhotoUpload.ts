import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { showErrorToast } from '../../components';
import { useApi, useServices } from '../../hooks';
import type { Photo, PhotoSource } from '../../services/photos';
import { createId } from '../../utils/createId';
import { getUploadSize } from './photoSize';

const UPLOAD_KEY = ['upload'];

/** `id` is the same on every retry, so the photo is stored once. */
type PendingPhoto = Photo & { id: string };

/** True while any photo is uploading. A form that is submitted then would omit that photo. */
export function useIsUploading(): boolean {
  return useIsMutating({ mutationKey: UPLOAD_KEY }) > 0;
}

/** Picks a photo and uploads it. After a failure the photo is kept for `retryUpload`. */
export function usePhotoUpload(onUploaded: (fileId: string) => void) {
  const api = useApi();
  const { photos } = useServices();
  const isPicking = useRef(false);
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const [progress, setProgress] = useState(0);
  const upload = useMutation({
    mutationKey: UPLOAD_KEY,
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

  async function pickPhoto(source: PhotoSource) {
    if (isPicking.current) return;
    isPicking.current = true;
    try {
      const result = await photos.pickPhoto(source, getUploadSize);
      setIsCameraDenied(result.status === 'denied');
      if (result.status === 'picked') upload.mutate({ ...result.photo, id: createId() });
    } catch {
      showErrorToast('That photo couldn’t be opened. Try another.');
    } finally {
      isPicking.current = false;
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
