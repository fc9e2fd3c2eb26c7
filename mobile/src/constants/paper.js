// A4 portrait, in points of 1/72 inch.
export const PAGE_WIDTH_PT = 595;
export const PAGE_HEIGHT_PT = 842;
export const PAGE_MARGIN_PT = 28;
