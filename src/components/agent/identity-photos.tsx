import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { usePhotoLinks } from '@/api/agent-orders';
import type { Person } from '@/api/generated';
import { PHOTO_KINDS, type PhotoKind } from '@/components/formation/identity/photo-kinds';
import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Icon } from '@/components/ui/icon';
import { ImageViewer, type ViewerImage } from '@/components/ui/image-viewer';
import { SpringPressable } from '@/components/ui/spring-pressable';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles, useColors } from '@/hooks/use-colors';

export const REQUIRED_PHOTO_KINDS: PhotoKind[] = ['id_document', 'selfie'];

interface IdentityPhotosProps {
  orderId: string;
  person: Person;
  onPhotoLoad: (kind: PhotoKind) => void;
}

/** A director's ID and selfie side by side. Neither is cached, in memory or on disk. */
export function IdentityPhotos({
  orderId,
  person,
  onPhotoLoad,
}: IdentityPhotosProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { data: links, isError, isPending, refetch } = usePhotoLinks(orderId, person);
  const [viewerImage, setViewerImage] = useState<ViewerImage | null>(null);
  const [hasImageFailed, setHasImageFailed] = useState(false);

  function getLabel(kind: PhotoKind): string {
    return `${PHOTO_KINDS[kind].title} of ${person.full_name}`;
  }

  async function openViewer(kind: PhotoKind): Promise<void> {
    // The viewer downloads the photo again, and the link on screen may have expired.
    const result = await refetch();
    const uri = result.isSuccess && result.data[`${kind}_url`];
    if (uri) setViewerImage({ uri, label: getLabel(kind) });
  }

  async function reloadPhotos(): Promise<void> {
    await refetch();
    setHasImageFailed(false);
  }

  function renderPhoto(kind: PhotoKind): ReactElement {
    const uri = links?.[`${kind}_url`];
    return (
      <SpringPressable
        key={kind}
        aria-label={`Zoom in on ${getLabel(kind)}`}
        disabled={!uri}
        onPress={() => openViewer(kind)}
        style={styles.tile}
      >
        <View style={styles.frame}>
          {isPending && <ActivityIndicator aria-hidden color={colors.accent} />}
          {links && !uri && <Icon name="image-outline" size={28} color="textTertiary" />}
          {uri && (
            <Image
              testID="identity-photo"
              source={{ uri }}
              accessibilityLabel={PHOTO_KINDS[kind].title}
              contentFit="contain"
              cachePolicy="none"
              onLoad={() => onPhotoLoad(kind)}
              onError={() => setHasImageFailed(true)}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
        <View style={styles.caption}>
          <Icon name="expand-outline" size={14} color="textSecondary" />
          <AppText variant="label" color="textSecondary" style={styles.captionText}>
            {PHOTO_KINDS[kind].title}
          </AppText>
        </View>
      </SpringPressable>
    );
  }

  if (isError || hasImageFailed) {
    return (
      <Banner
        tone="error"
        message="Couldn’t load the photos."
        action={{ label: 'Retry', onPress: reloadPhotos }}
      />
    );
  }
  return (
    <View style={styles.row}>
      {REQUIRED_PHOTO_KINDS.map(renderPhoto)}
      <ImageViewer image={viewerImage} onClose={() => setViewerImage(null)} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  tile: { flex: 1, borderRadius: RADII.control, backgroundColor: colors.inset, overflow: 'hidden' },
  frame: {
    aspectRatio: 1.1,
    alignItems: 'center',
    justifyContent: 'center',
    margin: SPACING.sm,
    marginBottom: 0,
  },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: SPACING.sm,
  },
  captionText: { flexShrink: 1 },
}));
