/** Gaps and paddings. `lg` is the page gutter. */
export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

/** The least height and width of anything that can be tapped. */
export const TOUCH_SIZE = 48;

export const CORNER_RADIUS = 4;

export const HEADER_BAR_HEIGHT = 56;

/** Sheets keep a phone's proportions on a tablet or in a browser. */
export const SHEET_MAX_WIDTH = 480;
