import { Image, type ImageProps } from 'expo-image';
import { useMemo, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '../../components';
import { useIsOffline, useMember } from '../../hooks';
import { useRemoteSource } from './useRemoteSource';

interface StoredImageProps extends Pick<ImageProps, 'contentFit'> {
  fileId: string;
  /** What a screen reader announces. */
  label: string;
  /** Loads the copy of at most 320 px. */
  isThumbnail?: boolean;
  /** Must give the image a size. */
  style: StyleProp<ViewStyle>;
}

/** An uploaded photo. It is cached for the signed-in member only. */
export function StoredImage({ fileId, label, isThumbnail, contentFit, style }: StoredImageProps) {
  const { id: memberId } = useMember();
  const isOffline = useIsOffline();
  const [failedKey, setFailedKey] = useState<string>();
  const path = `/files/${encodeURIComponent(fileId)}${isThumbnail ? '?thumbnail=true' : ''}`;
  const remoteSource = useRemoteSource(path);
  const source = useMemo(
    () => ({ ...remoteSource, cacheKey: memberId + path }),
    [remoteSource, memberId, path],
  );
  // A change of connectivity changes the key, which retries a failed load.
  const loadKey = `${path} ${isOffline}`;
  const hasFailed = failedKey === loadKey;

  return (
    <View
      accessible
      role="img"
      aria-label={hasFailed ? `${label} couldn’t be loaded` : label}
      className="items-center justify-center overflow-hidden"
      style={style}
    >
      <Icon name={hasFailed ? 'cloud-offline-outline' : 'image-outline'} size={24} color="muted" />
      {!hasFailed && (
        <Image
          source={source}
          recyclingKey={path}
          accessibilityLabel=""
          contentFit={contentFit}
          onError={() => setFailedKey(loadKey)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
