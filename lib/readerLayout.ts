/** The height of the reader's top bar, below the status bar. */
export const TOP_BAR_HEIGHT = 60;
/** The height of the reader's bottom bar, above the home indicator. */
export const BOTTOM_BAR_HEIGHT = 96;
