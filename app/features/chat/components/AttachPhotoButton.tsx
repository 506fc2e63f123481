import { useState } from 'react';

import {
  Icon,
  IconButton,
  SelectSheet,
  showErrorToast,
  type SelectOption,
} from '../../../components';
import { useServices } from '../../../hooks';
import type { PhotoSource } from '../../../services/photos';
import { createId } from '../../../utils/createId';
import { getUploadSize } from '../../files/photoSize';
import type { AttachedPhoto } from '../outbox';

const SOURCES: SelectOption<PhotoSource>[] = [
  { value: 'camera', label: 'Take a photo', leading: <Icon name="camera-outline" size={24} /> },
  { value: 'library', label: 'Choose a photo', leading: <Icon name="images-outline" size={24} /> },
];

/** Takes or chooses a photo. It is uploaded when its message is sent. */
export function AttachPhotoButton({ onPick }: { onPick: (photo: AttachedPhoto) => void }) {
  const { photos } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  async function pickPhoto(source: PhotoSource) {
    try {
      const result = await photos.pickPhoto(source, getUploadSize);
      if (result.status === 'picked') onPick({ ...result.photo, id: createId() });
      if (result.status === 'denied') {
        showErrorToast('Allow the camera in your phone’s settings, or choose a photo.');
      }
    } catch {
      showErrorToast('That photo couldn’t be opened. Try another.');
    }
  }

  return (
    <>
      <IconButton
        icon="image-outline"
        label="Add a photo"
        variant="plain"
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        title="Add a photo"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={SOURCES}
        onSelect={({ value }) => pickPhoto(value)}
      />
    </>
  );
}
