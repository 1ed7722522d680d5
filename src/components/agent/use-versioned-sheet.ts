import { useState } from 'react';

interface VersionedSheet {
  isVisible: boolean;
  /** The version on screen when the sheet opened. */
  version: number;
  open: () => void;
  close: () => void;
}

/**
 * Tracks a sheet that covers the record it decides on. A live update behind the sheet does not
 * change `version`, so the server refuses a decision on data that the agent has not seen.
 */
export function useVersionedSheet(currentVersion: number): VersionedSheet {
  const [openedVersion, setOpenedVersion] = useState<number | null>(null);
  return {
    isVisible: openedVersion !== null,
    version: openedVersion ?? currentVersion,
    open: () => setOpenedVersion(currentVersion),
    close: () => setOpenedVersion(null),
  };
}
