// Shared by the app and the remote page. Lengths are in points.

export const LARGE_DOT_DIAMETER = 7;
export const SMALL_DOT_DIAMETER = 3.5;
export const MAX_LARGE_DOT_COUNT = 60;
/** Dense dots fade under a fitted line, which would be lost in them. */
export const FADED_DOT_OPACITY = 0.55;
export const GUIDE_DASH_PATTERN = [5, 4];
