import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { ActionButton } from '@/components/ui/action-button';
import { EmptyView } from '@/components/ui/empty-view';

interface CameraAccessProps {
  isBlocked: boolean;
  onRequest: () => unknown;
  onOpenLibrary: () => unknown;
}

/** Gives the reason for the camera before the system asks, and the library as the alternative. */
export function CameraAccess({
  isBlocked,
  onRequest,
  onOpenLibrary,
}: CameraAccessProps): ReactElement {
  if (isBlocked) {
    return (
      <>
        <EmptyView
          icon="videocam-off"
          tone="warning"
          title="The camera is turned off for Duly"
          message="Choose a photo from your library, or allow the camera in Settings."
        />
        <ActionButton label="Choose from library" icon="images-outline" onPress={onOpenLibrary} />
        <ActionButton
          label="Open Settings"
          variant="secondary"
          onPress={() => Linking.openSettings()}
        />
      </>
    );
  }
  return (
    <>
      <EmptyView
        icon="camera"
        title="Duly needs your camera"
        message="It takes the photos that your formation agent checks. They aren’t kept on this phone."
      />
      <ActionButton label="Continue" onPress={onRequest} />
      <ActionButton
        label="Choose from library"
        icon="images-outline"
        variant="secondary"
        onPress={onOpenLibrary}
      />
    </>
  );
}
