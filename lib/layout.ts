export const GUTTER = 20;
export const COVER_ASPECT_RATIO = 2 / 3;
/** Forms, lists and sheets stop growing at this width, so that lines stay short on a tablet. */
export const MAX_CONTENT_WIDTH = 640;
export const CONTENT_COLUMN_STYLE = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
} as const;
export const ANIMATION_DURATION_MS = 220;
