export const PAGE_PADDING = 15;
/** The least height and width of anything that can be tapped. */
export const TOUCH_TARGET = 48;
/** The frame that a tag is photographed in, in shares of the camera's view. */
export const TAG_GUIDE = { x: 0.04, y: 0.28, width: 0.92, height: 0.44 };
