import { useState } from 'react';

import { useDeviceServices } from '@/context/device-services';
import type { Draft } from '@/lib/chat/conversation';
import type { Observable } from '@/lib/chat/observable';
import type { Attachment } from '@/lib/chat/pending-message';
import { prepareImageUpload } from '@/lib/images';

interface AttachmentPicker {
  status: 'idle' | 'picking' | 'failed';
  pickAttachment: () => Promise<void>;
  removeAttachment: () => void;
}

/** Manages the photo of `draft`, and deletes the local copy of one that is replaced or removed. */
export function useAttachmentPicker(draft: Observable<Draft>): AttachmentPicker {
  const { media } = useDeviceServices();
  const [status, setStatus] = useState<AttachmentPicker['status']>('idle');

  function replaceAttachment(attachment: Attachment | null): void {
    const previous = draft.get();
    draft.set({ ...previous, attachment });
    if (previous.attachment) media.deleteFile(previous.attachment.file.uri);
  }

  async function pickAttachment(): Promise<void> {
    setStatus('picking');
    try {
      const image = await media.pickImage();
      if (image) {
        const file = await prepareImageUpload(media, image);
        replaceAttachment({ file, width: image.width, height: image.height });
      }
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  return { status, pickAttachment, removeAttachment: () => replaceAttachment(null) };
}
