/** The height of the reader's top bar, below the status bar. */
export const TOP_BAR_HEIGHT = 60;
/** The height of the reader's bottom bar, above the home indicator. */
export const BOTTOM_BAR_HEIGHT = 96;
/** With larger system text, the bars would outgrow these heights and cover the page. */
export const MAX_BAR_FONT_SCALE = 1.3;
