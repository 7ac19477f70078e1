import type { PageLayout } from '../platform/output';

export const LETTER_LAYOUT: PageLayout = { widthPt: 612, heightPt: 792, marginPt: 36 };
export const A4_LAYOUT: PageLayout = { widthPt: 595, heightPt: 842, marginPt: 36 };

const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

// WebKit lays out either 1.25 or 4/3 CSS pixels per point, depending on its version.
const MIN_PIXELS_PER_POINT = 1.25;

export function getPageLayout(regionCode: string | null): PageLayout {
  return LETTER_REGION_CODES.includes(regionCode ?? 'US') ? LETTER_LAYOUT : A4_LAYOUT;
}

/** The height in CSS pixels that fits between the margins at either WebKit scale. */
export function getSafeContentHeightPx({ heightPt, marginPt }: PageLayout): number {
  return Math.floor((heightPt - 2 * marginPt) * MIN_PIXELS_PER_POINT);
}

/** `page 7` or `pages 2–4`. */
export function formatPageRange(firstPageNumber: number, pageCount: number): string {
  return pageCount === 1
    ? `page ${firstPageNumber}`
    : `pages ${firstPageNumber}–${firstPageNumber + pageCount - 1}`;
}
