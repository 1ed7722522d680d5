import { useState } from 'react';

import { useDeviceServices } from '@/context/device-services';
import type { Attachment } from '@/lib/chat/pending-message';
import { prepareImageUpload } from '@/lib/images';

interface AttachmentPicker {
  status: 'idle' | 'picking' | 'failed';
  pickAttachment: () => Promise<void>;
}

/** Passes a photo from the library to `onPick`, resized for upload. */
export function useAttachmentPicker(onPick: (attachment: Attachment) => void): AttachmentPicker {
  const { media } = useDeviceServices();
  const [status, setStatus] = useState<AttachmentPicker['status']>('idle');

  async function pickAttachment(): Promise<void> {
    setStatus('picking');
    try {
      const image = await media.pickImage();
      if (image) {
        const file = await prepareImageUpload(media, image);
        onPick({ file, width: image.width, height: image.height });
      }
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  return { status, pickAttachment };
}
