import type { LocalFile, LocalImage, MediaService } from '@/lib/services/media';

/** Keeps the print on an identity document legible in a file of well under 1 MB. */
export const UPLOAD_MAX_SIDE = 2000;

/** Returns `image` resized for upload, and deletes the full-size copy. */
export async function prepareImageUpload(
  media: MediaService,
  image: LocalImage,
): Promise<LocalFile> {
  try {
    return await media.resizeImage(image, UPLOAD_MAX_SIDE);
  } finally {
    media.deleteFile(image.uri);
  }
}
