import { useEffect, useState } from 'react';

import { useDeviceServices } from '@/context/device-services';
import type { LocalFile } from '@/lib/services/media';

/** Holds one local file, and deletes it when it is replaced or the component unmounts. */
export function useTemporaryFile(): [LocalFile | null, (file: LocalFile | null) => void] {
  const { media } = useDeviceServices();
  const [file, setFile] = useState<LocalFile | null>(null);
  useEffect(() => (file ? () => media.deleteFile(file.uri) : undefined), [file, media]);
  return [file, setFile];
}
