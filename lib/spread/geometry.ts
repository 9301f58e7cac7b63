import { MAX_CONTENT_WIDTH } from '@/lib/layout';

/** An outer margin is also the target of an edge tap. */
const MIN_OUTER_MARGIN = 44;
/** Two inner margins make the center gutter, which must clear a hinge. */
const MIN_INNER_MARGIN = 24;
const MIN_LINE_LENGTH_EM = 12;
const TEXT_WIDTH_RATIO = 0.81;
const OUTER_MARGIN_RATIO = 0.55;

/** The horizontal dimensions of the spread layout, in dp. */
export type SpreadGeometry = {
  columnCount: 1 | 2;
  /** A whole number, so that text wraps alike wherever it is placed. */
  textWidth: number;
  outerMargin: number;
};

/** `fontSize` includes the system's font scale. */
export function getSpreadGeometry(width: number, fontSize: number): SpreadGeometry {
  const pageWidth = width / 2;
  const maxTextWidth = Math.min(MAX_CONTENT_WIDTH, pageWidth - MIN_OUTER_MARGIN - MIN_INNER_MARGIN);
  const textWidth = Math.floor(Math.min(maxTextWidth, pageWidth * TEXT_WIDTH_RATIO));
  if (textWidth >= MIN_LINE_LENGTH_EM * fontSize) {
    const outerMargin = Math.round((pageWidth - textWidth) * OUTER_MARGIN_RATIO);
    return { columnCount: 2, textWidth, outerMargin: Math.max(MIN_OUTER_MARGIN, outerMargin) };
  }

  const singleTextWidth = Math.floor(Math.min(MAX_CONTENT_WIDTH, width - 2 * MIN_OUTER_MARGIN));
  const outerMargin = Math.floor((width - singleTextWidth) / 2);
  return { columnCount: 1, textWidth: singleTextWidth, outerMargin };
}
