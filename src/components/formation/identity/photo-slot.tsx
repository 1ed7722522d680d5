import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { OrderPerson } from '@/api/generated';
import { useUploadPhoto } from '@/api/orders';
import { PhotoCapture } from '@/components/formation/identity/photo-capture';
import { PHOTO_KINDS, type PhotoKind } from '@/components/formation/identity/photo-kinds';
import { useWizard } from '@/components/formation/wizard/wizard-context';
import { AppText } from '@/components/ui/app-text';
import { FieldError } from '@/components/ui/field-error';
import { Icon, type IconName } from '@/components/ui/icon';
import { SpringPressable } from '@/components/ui/spring-pressable';
import { TextButton } from '@/components/ui/text-button';
import { RADII, SPACING, type ColorName } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-colors';
import { useTemporaryFile } from '@/hooks/use-temporary-file';
import { getPersonName } from '@/lib/formation/labels';

interface Caption {
  icon: IconName;
  text: string;
  color: ColorName;
}

interface PhotoSlotProps {
  person: OrderPerson;
  kind: PhotoKind;
  style: StyleProp<ViewStyle>;
}

/** One of a director's photos: it opens the camera, uploads the result and offers a retry. */
export function PhotoSlot({ person, kind, style }: PhotoSlotProps): ReactElement {
  const styles = useStyles();
  const upload = useUploadPhoto(useWizard().order.id);
  const [file, setFile] = useTemporaryFile();
  const [isCapturing, setIsCapturing] = useState(false);
  const [progress, setProgress] = useState(0);
  const { title, actionLabel, icon } = PHOTO_KINDS[kind];
  const savedUrl = person[`${kind}_url`];
  const imageUrl = file?.uri ?? savedUrl;

  function openCapture(): void {
    upload.reset();
    setFile(null);
    setIsCapturing(true);
  }

  function cancelCapture(): void {
    setFile(null);
    setIsCapturing(false);
  }

  function startUpload(): void {
    setIsCapturing(false);
    setProgress(0);
    if (file)
      upload.mutate(
        { personId: person.id, kind, file, onProgress: setProgress },
        { onSuccess: () => setFile(null) },
      );
  }

  function getCaption(): Caption {
    if (upload.isPending)
      return {
        icon: 'cloud-upload',
        text: `Uploading ${Math.round(progress * 100)}%`,
        color: 'accent',
      };
    if (upload.isError) return { icon: 'refresh', text: 'Retry upload', color: 'error' };
    if (savedUrl) return { icon: 'checkmark-circle', text: title, color: 'success' };
    return { icon, text: actionLabel, color: 'accent' };
  }

  const caption = getCaption();
  const actionName = savedUrl && !file ? `Replace ${title}` : caption.text;
  return (
    <View style={[styles.slot, style]}>
      <SpringPressable
        aria-label={`${actionName} for ${getPersonName(person)}`}
        disabled={upload.isPending}
        onPress={upload.isError ? startUpload : openCapture}
        style={[styles.tile, !imageUrl && styles.emptyTile]}
      >
        {imageUrl ? (
          <View style={styles.thumbnail}>
            {/* The signature in a link changes with every response; the path names the photo. */}
            <Image
              source={{ uri: imageUrl, cacheKey: imageUrl.split('?')[0] }}
              accessibilityLabel={title}
              cachePolicy="memory"
              style={StyleSheet.absoluteFill}
            />
            {upload.isPending && (
              <View style={[styles.progressBar, { width: `${progress * 100}%` }]} />
            )}
          </View>
        ) : (
          <Icon name={icon} size={30} color="accent" />
        )}
        <View style={styles.caption}>
          {imageUrl && <Icon name={caption.icon} size={16} color={caption.color} />}
          <AppText
            variant="detailStrong"
            color={caption.color}
            isCentered
            isTabular
            style={styles.captionText}
          >
            {caption.text}
          </AppText>
        </View>
      </SpringPressable>
      <FieldError message={upload.error?.message} />
      {upload.isError && <TextButton label="Use another photo" onPress={openCapture} />}
      {isCapturing && (
        <PhotoCapture
          kind={kind}
          file={file}
          onFileChange={setFile}
          onAccept={startUpload}
          onClose={cancelCapture}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  slot: { gap: SPACING.xs },
  tile: {
    minHeight: 132,
    borderRadius: RADII.control,
    backgroundColor: colors.inset,
    overflow: 'hidden',
  },
  emptyTile: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: SPACING.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  thumbnail: { aspectRatio: 1.55, justifyContent: 'flex-end' },
  progressBar: { height: 4, backgroundColor: colors.accent },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: SPACING.sm,
    maxWidth: '100%',
  },
  captionText: { flexShrink: 1 },
}));
