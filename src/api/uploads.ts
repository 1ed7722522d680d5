const UPLOAD_TIMEOUT_MS = 120_000;

interface UploadOptions {
  bodySerializer: (body: unknown) => FormData;
  onUploadProgress: (event: { progress?: number }) => void;
  timeout: number;
}

/** The generated serializer would write React Native's file parts, which are not Blobs, as JSON. */
function serializeFormData(body: unknown): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(body as Record<string, Blob | string | undefined>)) {
    if (value !== undefined) formData.append(name, value);
  }
  return formData;
}

/** Options for a generated multipart call whose files come from `media.createFormPart`. */
export function buildUploadOptions(onProgress?: (fraction: number) => void): UploadOptions {
  return {
    bodySerializer: serializeFormData,
    onUploadProgress: (event) => onProgress?.(event.progress ?? 0),
    timeout: UPLOAD_TIMEOUT_MS,
  };
}
