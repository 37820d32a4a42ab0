export const GUTTER = 20;
export const TOUCH_TARGET = 44;
/** Lines stay readable on a tablet. */
export const PAGE_WIDTH = 680;
/** Room that a tab's content leaves for the floating bar. */
export const TAB_BAR_CLEARANCE = 112;
/** Type that is already large grows less with the phone's text size, as the platforms' own does. */
export const LARGE_TYPE_GROWTH = 1.35;
