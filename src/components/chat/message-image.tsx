import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useMessageImageLink } from '@/api/messages';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { SpringPressable } from '@/components/ui/spring-pressable';
import { PRESSED_SCALES } from '@/constants/motion';
import { BAR_MAX_FONT_SCALE, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-colors';
import type { ChatRow, RowImage } from '@/lib/chat/rows';

const MAX_WIDTH = 260;
const WINDOW_FRACTION = 0.62;
/** More extreme shapes are cropped in the bubble, and whole in the viewer. */
const ASPECT_RATIO_RANGE = { min: 0.75, max: 2 };

interface MessageImageProps {
  row: ChatRow;
  image: RowImage;
  onOpen: () => void;
}

export function useImageWidth(): number {
  return Math.min(MAX_WIDTH, Math.round(useWindowDimensions().width * WINDOW_FRACTION));
}

export function MessageImage(props: MessageImageProps): ReactElement {
  const { localUri } = props.image;
  return localUri ? <Thumbnail {...props} uri={localUri} /> : <StoredImage {...props} />;
}

function StoredImage(props: MessageImageProps): ReactElement {
  const link = useMessageImageLink(props.row.orderId, props.row.id);
  const [failedUri, setFailedUri] = useState<string>();
  const uri = link.data?.url;
  const hasFailed = !link.isFetching && (uri ? uri === failedUri : link.isError);

  function retry(): void {
    setFailedUri(undefined);
    void link.refetch();
  }

  if (hasFailed) return <Thumbnail {...props} hasFailed onOpen={retry} />;
  return <Thumbnail {...props} uri={uri} onError={() => setFailedUri(uri)} />;
}

interface ThumbnailProps extends MessageImageProps {
  uri?: string;
  hasFailed?: boolean;
  onError?: () => void;
}

function Thumbnail({ row, image, uri, hasFailed, onOpen, onError }: ThumbnailProps): ReactElement {
  const styles = useStyles();
  const width = useImageWidth();
  const { min, max } = ASPECT_RATIO_RANGE;
  const height = Math.round(width / Math.min(Math.max(image.width / image.height, min), max));

  return (
    <SpringPressable
      aria-label={hasFailed ? "Couldn't load photo. Retry" : 'View photo'}
      disabled={!uri && !hasFailed}
      pressedScale={PRESSED_SCALES.row}
      onPress={onOpen}
      style={[styles.frame, { width, height }]}
    >
      <Icon name={hasFailed ? 'refresh' : 'image'} size={28} color="textTertiary" />
      {hasFailed && (
        <AppText
          variant="detailStrong"
          color="textSecondary"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          Tap to load
        </AppText>
      )}
      {uri ? (
        <Image
          accessibilityLabel="Photo"
          // The link changes as it is renewed. The photo is private, so it stays off the disk.
          source={{ uri, cacheKey: row.id }}
          cachePolicy="memory"
          recyclingKey={row.id}
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </SpringPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    overflow: 'hidden',
    borderRadius: 15,
    backgroundColor: colors.inset,
  },
}));
