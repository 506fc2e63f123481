import { useState } from 'react';
import { Pressable } from 'react-native';

import { PhotoViewer } from './PhotoViewer';
import { StoredImage } from './StoredImage';

interface PhotoThumbnailProps {
  fileId: string;
  /** What the photo shows, such as "Receipt". */
  label: string;
  size?: number;
}

/** A square thumbnail that opens the full-screen viewer. */
export function PhotoThumbnail({ fileId, label, size = 44 }: PhotoThumbnailProps) {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={`View ${label}`}
        onPress={() => setIsViewerOpen(true)}
        className="overflow-hidden rounded-control border border-border bg-raised active:opacity-70"
        style={{ width: size, height: size }}
      >
        <StoredImage fileId={fileId} label={label} isThumbnail style={{ flex: 1 }} />
      </Pressable>
      {isViewerOpen && (
        <PhotoViewer fileId={fileId} label={label} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}
