/** A4, in points. */
export const PAGE_SIZE = { width: 595, height: 842 } as const;
export const PAGE_MARGINS = { top: 44, right: 44, bottom: 52, left: 44 } as const;
