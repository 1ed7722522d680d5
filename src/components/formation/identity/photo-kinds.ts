import type { PhotoUploadRequest } from '@/api/generated';
import type { IconName } from '@/components/ui/icon';

export type PhotoKind = PhotoUploadRequest['kind'];

interface PhotoKindDetails {
  title: string;
  actionLabel: string;
  icon: IconName;
  facing: 'front' | 'back';
  instruction: string;
  previewQuestion: string;
}

export const PHOTO_KINDS: Record<PhotoKind, PhotoKindDetails> = {
  id_document: {
    title: 'Photo ID',
    actionLabel: 'Add photo ID',
    icon: 'id-card',
    facing: 'back',
    instruction: 'Fit the photo page of the passport, or the front of the licence, in the frame.',
    previewQuestion: 'Can you read every detail, with no glare?',
  },
  selfie: {
    title: 'Selfie',
    actionLabel: 'Take a selfie',
    icon: 'camera',
    facing: 'front',
    instruction: 'Fit your face in the oval, with no hat or sunglasses.',
    previewQuestion: 'Is your whole face sharp and well lit?',
  },
};
