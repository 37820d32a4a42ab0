export const GUTTER = 20;
export const TOUCH_TARGET = 44;
/** Lines stay readable on a tablet. */
export const PAGE_WIDTH = 680;
/** Room that a tab's content leaves for the floating bar. */
export const TAB_BAR_CLEARANCE = 112;
