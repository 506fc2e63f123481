import { Image } from 'expo-image';
import type { PropsWithChildren } from 'react';
import { Linking, View } from 'react-native';

import {
  Button,
  Field,
  IconButton,
  Notice,
  ProgressBar,
  Text,
  type FieldProps,
  type LabelProps,
} from '../../components';
import { PhotoThumbnail } from './PhotoThumbnail';
import { usePhotoUpload } from './usePhotoUpload';

const THUMBNAIL_SIZE = 56;
const PREVIEW_STYLE = { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: 12 };

type PhotoFieldProps = FieldProps<string | null> & LabelProps;

function PhotoRow({ children }: PropsWithChildren) {
  return (
    <View className="flex-row items-center gap-3 rounded-control border border-border bg-surface p-2">
      {children}
    </View>
  );
}

/** Takes or chooses one photo and uploads it. The value is the file's id. See `usePendingUpload`. */
export function PhotoField({ label, hint, error, value, onChange }: PhotoFieldProps) {
  const upload = usePhotoUpload(onChange);

  function renderRemoveButton(onPress: () => void) {
    return (
      <IconButton
        icon="trash-outline"
        label={`Remove ${label}`}
        variant="plain"
        color="muted"
        onPress={onPress}
      />
    );
  }

  function renderControl() {
    if (value) {
      return (
        <PhotoRow>
          <PhotoThumbnail fileId={value} label={label} size={THUMBNAIL_SIZE} />
          <Text weight="medium" className="flex-1">
            Photo attached
          </Text>
          {renderRemoveButton(() => onChange(null))}
        </PhotoRow>
      );
    }
    if (upload.pendingPhoto) {
      return (
        <PhotoRow>
          <Image source={upload.pendingPhoto.uri} accessibilityLabel="" style={PREVIEW_STYLE} />
          {upload.errorMessage ? (
            <>
              <Text weight="medium" className="flex-1">
                Not uploaded
              </Text>
              <Button label="Retry" variant="text" isCompact onPress={upload.retryUpload} />
              {renderRemoveButton(upload.discardPhoto)}
            </>
          ) : (
            <View className="flex-1 gap-2 pr-2">
              <Text weight="medium">Uploading…</Text>
              <ProgressBar progress={upload.progress} label={`Uploading ${label}`} />
            </View>
          )}
        </PhotoRow>
      );
    }
    return (
      <View className="flex-row gap-2">
        <Button
          label="Camera"
          icon="camera-outline"
          variant="secondary"
          className="flex-1"
          onPress={() => upload.pickPhoto('camera')}
        />
        <Button
          label="Photos"
          icon="images-outline"
          variant="secondary"
          className="flex-1"
          onPress={() => upload.pickPhoto('library')}
        />
      </View>
    );
  }

  return (
    <Field label={label} hint={hint} error={upload.errorMessage ?? error}>
      {renderControl()}
      {upload.isCameraDenied && (
        <Notice
          tone="amber"
          message="Daymark isn’t allowed to use the camera. Allow it, or choose from your photos."
          action={{ label: 'Open phone settings', onPress: () => void Linking.openSettings() }}
        />
      )}
    </Field>
  );
}
