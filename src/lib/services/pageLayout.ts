import type { PaperSize } from './types';

/** Page dimensions in points, at 72 points per inch. */
export const PAGE_SIZES: Record<PaperSize, { width: number; height: number }> = {
  letter: { width: 612, height: 792 },
  a4: { width: 595, height: 842 },
};

export const PAGE_MARGIN_POINTS = 48;

/** Appends the `@page` rule, which is how Chromium-based renderers take paper size and margins. */
export function addPageStyle(html: string, paperSize: PaperSize): string {
  return `${html}<style>@page { size: ${paperSize}; margin: ${PAGE_MARGIN_POINTS}pt; }</style>`;
}
