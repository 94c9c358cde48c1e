/** YouTube requires an embedded player of at least 200 by 200 points. */
export const MIN_VIDEO_SIZE = 200;
export const VIDEO_ASPECT_RATIO = 16 / 9;
