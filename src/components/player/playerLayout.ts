import type { EdgeInsets } from 'react-native-safe-area-context';

/** YouTube requires an embedded player of at least 200 by 200 points. */
export const MIN_VIDEO_SIZE = 200;
export const VIDEO_ASPECT_RATIO = 16 / 9;
export const HEADER_HEIGHT = 52;
export const CONTROLS_HEIGHT = 112;

const VIDEO_COLUMN_RATIO = 0.55;
const MAX_VIDEO_HEIGHT_RATIO = 0.42;
const COMPACT_HEIGHT = 700;
/** Three rows of the target line and two of the native line, in units of the font size. */
const LINE_AREA_HEIGHT_EM = 7.2;
const MAX_LINE_AREA_RATIO = 0.41;

export type PlayerLayout = ReturnType<typeof computePlayerLayout>;

/** The panel holds the lines, the transcript and the sheets: below the video, or to its right. */
export function computePlayerLayout(
  windowSize: { width: number; height: number },
  insets: EdgeInsets,
  fontSize: number,
) {
  const width = windowSize.width - insets.left - insets.right;
  const height = windowSize.height - insets.top;
  const isSideBySide = windowSize.width > windowSize.height;

  const videoWidth = isSideBySide ? Math.round(width * VIDEO_COLUMN_RATIO) : width;
  const maxVideoHeight = isSideBySide
    ? height - CONTROLS_HEIGHT - insets.bottom
    : height * MAX_VIDEO_HEIGHT_RATIO;
  const videoHeight = Math.max(
    MIN_VIDEO_SIZE,
    Math.min(videoWidth / VIDEO_ASPECT_RATIO, maxVideoHeight),
  );
  const panelHeight = height - HEADER_HEIGHT - (isSideBySide ? 0 : videoHeight);

  return {
    isSideBySide,
    /** A sheet then also takes the space of the header and of the native line. */
    isCompact: windowSize.height < COMPACT_HEIGHT,
    videoWidth,
    videoHeight,
    panelWidth: isSideBySide ? width - videoWidth : width,
    /** Without the header, and with the bottom inset. */
    panelHeight,
    lineAreaHeight: Math.round(
      Math.min(fontSize * LINE_AREA_HEIGHT_EM, panelHeight * MAX_LINE_AREA_RATIO),
    ),
  };
}
