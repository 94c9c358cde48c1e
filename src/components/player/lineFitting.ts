import { getLineMetrics } from '@/src/components/subtitles/SubtitleLine';
import { getLineHeight } from '@/src/theme';

const FULL_WIDTH_PATTERN = /[\u2E80-\uD7FF\uF900-\uFAFF\uFF00-\uFF60]/g;
const COMBINING_MARK_PATTERN = /\p{Mn}/gu;
/** The mean advance of a proportional character, in units of the font size. */
const CHARACTER_WIDTH_EM = { target: 0.57, native: 0.5 };
/** A row rarely ends exactly at the edge. */
const ROW_FILL_RATIO = 0.92;
const NATIVE_SIZE_RATIO = 0.68;
const MIN_NATIVE_FONT_SIZE = 13;

type Line = { text: string; lang: string };

type FitOptions = {
  target: Line & { hasRuby: boolean };
  native: Line;
  width: number;
  height: number;
  maxFontSize: number;
  minFontSize: number;
};

export function getNativeMetrics(targetFontSize: number, lang: string) {
  const fontSize = Math.max(MIN_NATIVE_FONT_SIZE, Math.round(targetFontSize * NATIVE_SIZE_RATIO));
  return { fontSize, lineHeight: getLineHeight(fontSize, Math.round(fontSize * 1.35), lang) };
}

function estimateRowCount(text: string, characterWidthEm: number, rowWidthEm: number): number {
  const fullWidthCount = text.match(FULL_WIDTH_PATTERN)?.length ?? 0;
  const narrowCount = text.replace(COMBINING_MARK_PATTERN, '').length - fullWidthCount;
  const widthEm = fullWidthCount + narrowCount * characterWidthEm;
  return Math.max(1, Math.ceil(widthEm / (rowWidthEm * ROW_FILL_RATIO)));
}

/**
 * Returns the largest font size at which both lines are expected to fit their area. Measuring
 * would show each long line at the wrong size for a frame; the area scrolls if the estimate is low.
 */
export function fitFontSize({
  target,
  native,
  width,
  height,
  maxFontSize,
  minFontSize,
}: FitOptions) {
  for (let fontSize = maxFontSize; fontSize > minFontSize; fontSize -= 1) {
    const { lineHeight, rubyHeight } = getLineMetrics(fontSize, target.lang, target.hasRuby);
    const nativeMetrics = getNativeMetrics(fontSize, native.lang);
    const targetRowCount = estimateRowCount(
      target.text,
      CHARACTER_WIDTH_EM.target,
      width / fontSize,
    );
    const nativeRowCount = estimateRowCount(
      native.text,
      CHARACTER_WIDTH_EM.native,
      width / nativeMetrics.fontSize,
    );
    const targetHeight = targetRowCount * (lineHeight + rubyHeight);
    if (targetHeight + nativeRowCount * nativeMetrics.lineHeight <= height) return fontSize;
  }
  return Math.min(minFontSize, maxFontSize);
}
